import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { LANGUAGE_CODES, LANGUAGES, languageOfDevice, type Language } from '../../Models/Language';
import { settingsActions } from '../../Stores/Settings/Slice';

import { Panel } from '../../Components/Panel';
import { Select, type Option } from '../../Components/Select';

export function LanguageSection(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { language, deviceLocale } = useAppSelector(state => state.settings);
  const options: Option<Language | null>[] = [
    { value: null, label: t('preferences.deviceLanguage', { name: LANGUAGES[languageOfDevice(deviceLocale)][0] }) },
    ...LANGUAGE_CODES.map(code => ({ value: code, label: LANGUAGES[code][0] })),
  ];
  return (
    <Panel label={t('preferences.language')}>
      <Select
        hideLabel
        label={t('preferences.language')}
        options={options}
        value={language}
        onChange={chosen => dispatch(settingsActions.languageChosen(chosen))}
      />
    </Panel>
  );
}
