import { expect, type Page } from '@playwright/test';

import { PLURAL_ENDING, stringsIn } from '../../localization/strings';
import { control } from '../steps';

type Role = Parameters<typeof control>[2];

const MARKS = '[\u200f\u2066\u2069]*';

/** Allows direction marks around Latin text, and any kind of space. */
function patternOf(text: string) {
  return text.replace(/{{.*?}}|\s|\w+|[.*+?^$()|[\]\\/]/g, part => {
    if (part.startsWith('{{')) return '.+';
    return /\s/.test(part) ? '\\s' : /\w/.test(part) ? MARKS + part + MARKS : `\\${part}`;
  });
}

/** Works the app in any language. Controls are named by their strings' keys, and a placeholder matches anything. */
export function guideFor(page: Page, language: string, pressMs = 0) {
  const strings = stringsIn('App/Localization', language);
  const text = (key: string) => strings.get(key)!;

  /** `key` is a whole name, and `key…` its start. */
  function named(key: string | RegExp) {
    if (key instanceof RegExp) return key;
    const forms = [...strings].filter(([each]) => each.replace(PLURAL_ENDING, '') === key.replace('…', ''));
    expect(forms, key).not.toEqual([]);
    return new RegExp(
      `^(${forms.map(([, form]) => patternOf(form)).join('|')})${key.endsWith('…') ? '' : `${MARKS}$`}`,
    );
  }

  const find = (key: string | RegExp, role?: Role) => control(page, named(key), role).last();
  const tap = (key: string | RegExp, role?: Role) => find(key, role).click({ delay: pressMs });
  return {
    page,
    text,
    named,
    find,
    tap,
    type: (key: string, typed: string) => find(key, 'textbox').fill(typed),
    see: (key: string | RegExp, role?: Role) => expect(find(key, role)).toBeVisible(),
    async choose(trigger: string, item: string | RegExp) {
      await tap(trigger);
      await tap(item, 'menuitem');
    },
  };
}

export type Guide = ReturnType<typeof guideFor>;
