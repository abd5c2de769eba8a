import { memo, useState, type ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useWirelessRows } from './useWirelessRows';

import { layout } from '../../Theme';

import { View } from 'react-native';
import { SearchField } from '../../Components/SearchField';
import { Txt } from '../../Components/Txt';
import { RadioStatus } from './RadioStatus';
import { SensorRow } from './SensorRow';

const FILTER_FROM_ROWS = 7;

/** A case shows "055-808" or a serial number of eight characters, and either should find its sensor. */
function plain(text: string): string {
  return text.toLowerCase().replace(/[\s-]/g, '');
}

export const WirelessList = memo(function WirelessList(): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const rows = useWirelessRows();
  const [filter, setFilter] = useState('');
  const matching = rows.filter(({ id, model, name }) =>
    [id, name, names.measurement(model)].some(text => plain(text).includes(plain(filter))),
  );
  return (
    <View style={layout.tightStack}>
      <Txt role="heading" aria-level={2} kind="strong">
        {t('sensorConnect.wireless')}
      </Txt>
      <RadioStatus />
      {(rows.length >= FILTER_FROM_ROWS || filter !== '') && (
        <SearchField label={t('sensorConnect.filter')} value={filter} onChangeText={setFilter} />
      )}
      <View>
        {matching.map(sighting => (
          <SensorRow key={sighting.address} sighting={sighting} />
        ))}
      </View>
      {filter !== '' && matching.length === 0 && <Txt tone="muted">{t('sensorConnect.noMatch')}</Txt>}
    </View>
  );
});
