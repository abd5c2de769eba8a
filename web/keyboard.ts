import { afterPaint } from '../App/Helpers/AfterPaint';

const REMEMBERED = 50;
// A text field is passed over, since it would bring up a touch screen's keyboard.
const RETURNED_TO = ':is(header, main, [aria-modal]) :not(input, textarea, :disabled)';
const GROUP = '[role=radiogroup], [role=tablist]';
const MEMBER = ':is([role=menuitem], [role=radio], [role=tab]):not([aria-disabled=true])';

function isShown(element: Element): boolean {
  return element.isConnected && !element.closest('[aria-hidden=true]');
}

function shown(selector: string, within: ParentNode = document): HTMLElement[] {
  return [...within.querySelectorAll<HTMLElement>(selector)].filter(isShown);
}

/**
 * When the focused control goes, with its screen, menu or dialog, the focus returns to
 * the last control that is still on show, or else to the title of the new screen.
 */
function keepFocus(): void {
  let trail: HTMLElement[] = [];
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement) trail = [target, ...trail.filter(each => each !== target)].slice(0, REMEMBERED);
  });

  const isLost = (): boolean => trail.length > 0 && !isShown(trail[0]);
  function handOn(): void {
    if (!isLost()) return;
    const front = shown('[aria-modal]').at(-1) ?? document.body;
    const earlier = trail.find(each => front.contains(each) && isShown(each) && each.matches(RETURNED_TO));
    const heir = earlier ?? shown('h1, main', front).at(0);
    if (heir && !earlier) heir.tabIndex = -1;
    heir?.focus({ preventScroll: true });
  }

  // Moving the focus lays the page out, so it waits for the frame, unless a key comes first.
  const changes = new MutationObserver(() => isLost() && afterPaint(handOn));
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
  document.addEventListener('keydown', handOn, true);
}

function moveWithinGroup(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  const menu = target.closest('[data-menu]');
  const group = menu ?? (target.matches(MEMBER) && target.closest(GROUP));
  if (!group || event.altKey) return;
  const members = shown(MEMBER, group);
  const at = members.indexOf(target);
  const right = getComputedStyle(group).direction === 'rtl' ? -1 : 1;
  const places: Record<string, number> = {
    ArrowDown: at + 1,
    ArrowUp: at - 1,
    ArrowRight: at + right,
    ArrowLeft: at - right,
    Home: 0,
    End: -1,
    ...(menu && { Tab: event.shiftKey ? at - 1 : at + 1 }),
  };
  if (!(event.key in places)) return;
  event.preventDefault();
  members.at(places[event.key] % members.length)?.focus();
}

/** What phones do by themselves for a keyboard or screen reader, and react-native-web does not. */
export function assistKeyboard(): void {
  keepFocus();
  document.addEventListener('keydown', moveWithinGroup);
}
