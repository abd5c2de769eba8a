import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { styles } from './PreferencesStyle';

import { USUAL_RATES_HZ, type RateGroup } from '../../Models/SampleRate';
import { settingsActions } from '../../Stores/Settings/Slice';

import { Panel } from '../../Components/Panel';
import { Select } from '../../Components/Select';
import { Txt } from '../../Components/Txt';

const RATES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000].map(value => ({ value, label: `${value} Hz` }));

export function RatesSection(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const rates = useAppSelector(state => state.settings.rates);
  return (
    <Panel label={t('preferences.rates')}>
      <View style={styles.fields}>
        {(Object.keys(USUAL_RATES_HZ) as RateGroup[]).map(group => (
          <View key={group} style={styles.field}>
            <Select
              label={t(`preferences.rateGroups.${group}`)}
              options={RATES}
              value={rates[group] ?? USUAL_RATES_HZ[group]}
              onChange={rateHz => dispatch(settingsActions.rateChosen({ [group]: rateHz }))}
            />
          </View>
        ))}
      </View>
      <Txt kind="small" tone="muted">
        {t('preferences.ratesHint')}
      </Txt>
    </Panel>
  );
}
