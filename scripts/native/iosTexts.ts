import { readFileSync, writeFileSync } from 'node:fs';

import { iosPermissions } from '../../App/Localization/en.json';
import { LANGUAGE_CODES } from '../../App/Models/Language';

const CATALOGUE_PATH = 'ios/Kymo/InfoPlist.xcstrings';

function textsIn(language: string): Record<string, string> {
  const strings = JSON.parse(readFileSync(`App/Localization/${language}.json`, 'utf8')) as Record<
    string,
    Record<string, string>
  >;
  return strings.iosPermissions;
}

/** The permission texts of every language, as an Xcode string catalogue. */
function iosCatalogue(): string {
  const texts = LANGUAGE_CODES.map(language => [language, textsIn(language)] as const);
  const strings = Object.keys(iosPermissions).map(key => [
    key,
    {
      localizations: Object.fromEntries(
        texts.map(([language, text]) => [language, { stringUnit: { state: 'translated', value: text[key] } }]),
      ),
    },
  ]);
  return `${JSON.stringify({ sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' }, null, 2)}\n`;
}

export function catalogueFaults(): string[] {
  const current = readFileSync(CATALOGUE_PATH, 'utf8') === iosCatalogue();
  return current ? [] : [`${CATALOGUE_PATH} is out of date: run npm run ios:texts`];
}

if (require.main === module) writeFileSync(CATALOGUE_PATH, iosCatalogue());
