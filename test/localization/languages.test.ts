import { showLanguage, translator } from '../../App/Localization';
import { LANGUAGE_CODES } from '../../App/Models/Language';
import { MAX_TABLE_CELLS } from '../../App/Services/Files/Limits';
import { PLURAL_ENDING, stringsIn } from './strings';

const placeholdersOf = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();

/** Each English key, with a plural's key once for each form that the language has. */
function expectedKeys(english: Map<string, string>, language: string) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const keys = [...english.keys()].flatMap(key => forms.map(form => key.replace(PLURAL_ENDING, `_${form}`)));
  return [...new Set(keys)].sort();
}

test('there are 28 languages', () => {
  expect(LANGUAGE_CODES).toHaveLength(28);
});

describe.each(['App/Localization', 'server/mail/texts'])('%s', folder => {
  const english = stringsIn(folder, 'en');
  const englishFor = (key: string) => english.get(key.replace(PLURAL_ENDING, '_other'))!;

  test.each(LANGUAGE_CODES)('%s has every key, plural form and placeholder', language => {
    const strings = stringsIn(folder, language);
    expect([...strings.keys()].sort()).toEqual(expectedKeys(english, language));

    const faulty = [...strings].filter(([key, text]) => {
      // Arabic and Hebrew say none, one and two with the noun's form alone.
      const implied = ['ar', 'he'].includes(language) && /_(zero|one|two)$/.test(key) ? '{{count}}' : '';
      return !text || placeholdersOf(text + implied).join() !== placeholdersOf(englishFor(key)).join();
    });
    expect(faulty).toEqual([]);
  });

  test.each(LANGUAGE_CODES.filter(language => language !== 'en'))('%s leaves no sentence in English', language => {
    const isSentence = (text: string) => (text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/gi) ?? []).length >= 3;
    expect(
      [...stringsIn(folder, language)].filter(([key, text]) => isSentence(text) && text === englishFor(key)),
    ).toEqual([]);
  });
});

test.each(LANGUAGE_CODES)('choosing %s loads its own file', async language => {
  await showLanguage(language);
  expect(translator.t('home.empty')).toBe(stringsIn('App/Localization', language).get('home.empty'));
});

test.each(['ja', 'ko', 'zh-Hans', 'zh-Hant'] as const)(
  '%s counts the limit of cells in ten thousands',
  async language => {
    await showLanguage(language);
    expect(translator.t('fileFaults.tooManyValues', { millions: MAX_TABLE_CELLS / 1e6 })).toMatch(
      new RegExp(`[(（]${MAX_TABLE_CELLS / 1e4} ?[万萬만]`),
    );
  },
);
