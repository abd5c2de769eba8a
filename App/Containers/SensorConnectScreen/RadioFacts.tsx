import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';

import { palette, size } from '../../Theme';
import { styles } from './SensorConnectScreenStyle';

import { signalStrength, type Sighting } from '../../Models/SensorDevice';
import { NO_VALUE } from '../../Signal/NumberText';

import { View } from 'react-native';
import { Icon, type IconName } from '../../Components/Icon';
import { Txt } from '../../Components/Txt';

const SIGNAL_ICONS = { weak: 'signal-cellular-1', fair: 'signal-cellular-2', strong: 'signal-cellular-3' } as const;
const LOW_BATTERY_PCT = 15;

function batteryIcon(percent: number | undefined): IconName {
  if (percent === undefined) return 'battery-outline';
  if (percent <= LOW_BATTERY_PCT) return 'battery-low';
  return percent < 65 ? 'battery-medium' : 'battery-high';
}

function Fact({
  icon,
  text,
  label,
  urgent,
}: {
  icon: IconName;
  text: string;
  label: string;
  urgent?: boolean;
}): ReactElement {
  return (
    <View role="img" aria-label={label} style={styles.fact}>
      <Icon name={icon} size={size.inlineIcon} colour={urgent ? palette.danger : palette.muted} />
      <Txt kind="small" tone={urgent ? 'danger' : 'muted'}>
        {text}
      </Txt>
    </View>
  );
}

interface Props extends Pick<Sighting, 'rssi' | 'batteryPct'> {
  /** A connected sensor no longer advertises, so its signal is not measured. */
  connected: boolean;
}

export function RadioFacts({ rssi, batteryPct, connected }: Props): ReactElement {
  const { t } = useWords();
  const strength = rssi === undefined ? undefined : signalStrength(rssi);
  const signal = strength ? t(`sensorConnect.strength.${strength}`) : NO_VALUE;
  const battery = batteryPct === undefined ? NO_VALUE : t('common.percent', { percent: batteryPct });
  return (
    <View style={!connected && styles.facts}>
      {!connected && (
        <Fact
          icon={strength ? SIGNAL_ICONS[strength] : 'signal-cellular-outline'}
          text={signal}
          label={t('sensorConnect.signal', { value: signal })}
        />
      )}
      <Fact
        icon={batteryIcon(batteryPct)}
        text={battery}
        label={t('sensorConnect.battery', { value: battery })}
        urgent={batteryPct !== undefined && batteryPct <= LOW_BATTERY_PCT}
      />
    </View>
  );
}
