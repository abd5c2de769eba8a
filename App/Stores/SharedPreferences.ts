import { isPlainObject } from '@reduxjs/toolkit';

import { same } from '../Models/Same';
import { takingTurns } from '../Models/Turns';
import type { PreferencesPort } from '../Platform/Preferences/PreferencesPort';

type Fields = Record<string, unknown>;

/** `stored`, with whatever changed from `before` to `after`. */
function withChanges(stored: unknown, before: unknown, after: unknown): unknown {
  if (same(before, after)) return stored;
  if (![stored, before, after].every(isPlainObject)) return after;
  const [theirs, old, ours] = [stored, before, after] as Fields[];
  const keys = Object.keys({ ...theirs, ...ours });
  return Object.fromEntries(keys.map(key => [key, same(old[key], ours[key]) ? theirs[key] : ours[key]]));
}

/** redux-persist stores a topic as JSON whose fields are JSON again. */
function fieldsOf(text: string | null | undefined): Fields {
  const fields = Object.entries(JSON.parse(text ?? '{}') as Record<string, string>);
  return Object.fromEntries(fields.map(([field, json]) => [field, JSON.parse(json)]));
}

function merged(...texts: [stored: string, before: string | null | undefined, after: string]): string {
  const [stored, before, after] = texts.map(fieldsOf);
  const fields = Object.keys(after).map(key => [
    key,
    JSON.stringify(withChanges(stored[key], before[key], after[key])),
  ]);
  return JSON.stringify(Object.fromEntries(fields));
}

/** redux-persist writes a topic whole. This writes only what changed here, so that another tab's changes stay. */
export function sharedPreferences(storage: PreferencesPort): PreferencesPort {
  const held = new Map<string, string | null>();
  const inTurn = takingTurns();
  return {
    removeItem: key => storage.removeItem(key),
    async getItem(key) {
      const text = await storage.getItem(key);
      held.set(key, text);
      return text;
    },
    setItem: (key, text) =>
      inTurn(async () => {
        const latest = await storage.getItem(key);
        await storage.setItem(
          key,
          latest === null || latest === held.get(key) ? text : merged(latest, held.get(key), text),
        );
        held.set(key, text);
      }),
  };
}
