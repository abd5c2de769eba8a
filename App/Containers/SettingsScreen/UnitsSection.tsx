import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { styles } from './PreferencesStyle';

import { CONVERTIBLE_QUANTITIES, unitsOf } from '../../Signal/Units';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { settingsActions } from '../../Stores/Settings/Slice';

import { Button } from '../../Components/Button';
import { Panel } from '../../Components/Panel';
import { Select } from '../../Components/Select';

const SHOWN_AT_FIRST = 3;

export function UnitsSection(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const [all, setAll] = useState(false);
  const shown = CONVERTIBLE_QUANTITIES.filter((quantity, index) => all || index < SHOWN_AT_FIRST || units[quantity]);
  return (
    <Panel label={t('preferences.units')}>
      <View style={styles.fields}>
        {shown.map(quantity => (
          <View key={quantity} style={styles.field}>
            <Select
              label={t(`quantities.${quantity}`)}
              options={[undefined, ...unitsOf(quantity)].map(unit => ({
                value: unit,
                label: unit ?? t('preferences.ownUnit'),
              }))}
              value={units[quantity]}
              onChange={unit => dispatch(settingsActions.unitChosen({ quantity, unit }))}
            />
          </View>
        ))}
      </View>
      {!all && (
        <Button kind="plain" icon="chevron-down" label={t('preferences.allQuantities')} onPress={() => setAll(true)} />
      )}
    </Panel>
  );
}
