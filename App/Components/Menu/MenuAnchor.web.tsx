// The menu library measures a menu out of sight before it shows it, which takes a browser three frames.
import { useCallback, useLayoutEffect, useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions, View } from 'react-native';

import { useSheetStyle } from './useSheetStyle';

import { afterPaint } from '../../Helpers/AfterPaint';
import { SheetExit, type MenuAnchorProps } from './Anchoring';

export { Fragment as MenuLayer } from 'react';

type SheetProps = Omit<MenuAnchorProps, 'trigger'> & { trigger: HTMLElement; setPressed: (pressed: boolean) => void };

const ITEM = '[role=menuitem]:not([aria-disabled=true])';

/** `page.css` lays it over the page, and keeps it out of sight until it is opened. */
function Sheet({ label, opened, trigger, options, height, onDismiss, setPressed }: SheetProps): ReactElement {
  const style = useSheetStyle(useWindowDimensions(), trigger.getBoundingClientRect(), height);
  const cover = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const find = (selector: string): HTMLElement | null | undefined => cover.current?.querySelector(selector);
    if (opened) (find(`${ITEM}[aria-current=true]`) ?? find(ITEM) ?? cover.current)?.focus();
  }, [opened]);

  // The focus goes back first, so that a dialog which the action opens returns it to the trigger too.
  const exit = useCallback(
    (action?: () => void) => {
      trigger.focus({ preventScroll: true });
      setPressed(false);
      onDismiss();
      if (action) afterPaint(action);
    },
    [trigger, setPressed, onDismiss],
  );
  // A dialog behind the menu would close too.
  function onKeyUp(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    event.stopPropagation();
    exit();
  }

  return createPortal(
    <div
      ref={cover}
      data-menu
      role="dialog"
      aria-modal={opened || undefined}
      aria-label={label}
      tabIndex={-1}
      onClick={({ target }) => target === cover.current && exit()}
      onKeyUp={onKeyUp}
    >
      <SheetExit value={exit}>
        <View style={style}>{options}</View>
      </SheetExit>
    </div>,
    // A dialog lets the focus go only to what is inside it.
    trigger.closest('[aria-modal]') ?? document.body,
  );
}

/** The options are mounted while the finger is still down. */
export function MenuAnchor({ trigger, ...sheet }: MenuAnchorProps): ReactElement {
  const frame = useRef<View & HTMLElement>(null);
  const [pressed, setPressed] = useState(false);
  const button = frame.current?.firstChild;
  return (
    <View ref={frame} onPointerDown={() => setPressed(true)} onPointerCancel={() => setPressed(false)}>
      {trigger}
      {(pressed || sheet.opened) && button instanceof HTMLElement && (
        <Sheet {...sheet} trigger={button} setPressed={setPressed} />
      )}
    </View>
  );
}
