import { memo, type ReactElement } from 'react';

import { useEager } from '../../Helpers/useEager';
import { useNames } from '../../Helpers/useNames';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';

import { palette } from '../../Theme';
import { styles } from './SensorConnectScreenStyle';

import type { Phrase } from '../../Models/Fault';
import type { LinkState, Sighting } from '../../Models/SensorDevice';
import { sensorsActions } from '../../Stores/Sensors/Slice';

import { View } from 'react-native';
import { Icon, type IconName } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Spinner } from '../../Components/Spinner';
import { Txt } from '../../Components/Txt';
import { MeasurementRow } from './MeasurementRow';
import { RadioFacts } from './RadioFacts';

interface Props {
  sighting: Sighting;
  builtIn?: boolean;
}

const BUILT_IN_ICONS: Record<string, IconName | undefined> = { ACCELR: 'axis-arrow', SOUNDL: 'microphone-outline' };

function LinkIcon({ sighting, link }: { sighting: Sighting; link?: LinkState }): ReactElement {
  if (link && link !== 'connected')
    return (
      <View style={styles.lead}>
        <Spinner />
      </View>
    );
  const idle = sighting.supported ? 'bluetooth' : 'bluetooth-off';
  const name = BUILT_IN_ICONS[sighting.address] ?? (link ? 'bluetooth-connect' : idle);
  return (
    <Icon name={name} colour={link || sighting.address in BUILT_IN_ICONS ? palette.deepAccent : palette.outline} />
  );
}

function Failure({ failure }: { failure: Phrase }): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const dispatch = useAppDispatch();
  const mendable = useServices().ports.permissions.canOpenSettings && /denied$/i.test(failure.key);
  const settings = {
    label: t('common.openSettings'),
    onPress: () => dispatch(sensorsActions.settingsRequested('denied')),
  };
  return (
    <View style={styles.aside}>
      <Notice tone="caution" text={phrase(failure)} action={mendable ? settings : undefined} />
    </View>
  );
}

/** A sensor and, once it is connected, the measurements that it offers. */
export const SensorRow = memo(function SensorRow({ sighting, builtIn }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { address, supported, rssi } = sighting;
  const name = useNames().measurement(sighting.model);
  const [link, connect] = useEager<LinkState | undefined>(
    useAppSelector(({ sensors }) => sensors.links[address]),
    () => dispatch(sensorsActions.connectRequested(address)),
  );
  const failure = useAppSelector(({ sensors }) => sensors.failures[address]);
  const sensor = useAppSelector(({ sensors }) => sensors.connected.find(other => other.address === address));
  const remembered = useAppSelector(
    ({ sensors }) => !builtIn && sensors.remembered.some(other => other.address === address),
  );

  const state = link ?? (supported ? remembered && 'remembered' : 'unsupported');
  const facts = [!builtIn && (sensor?.device.id ?? sighting.id), state && t(`sensorConnect.states.${state}`)];
  const batteryPct = sensor?.device.batteryPct ?? sighting.batteryPct;
  const disconnect = link && (
    <IconButton
      small
      icon="close"
      label={t('sensorConnect.disconnect', { name })}
      onPress={() => dispatch(sensorsActions.disconnectRequested(address))}
    />
  );
  const forget = remembered && rssi === undefined && (
    <IconButton
      small
      icon="delete-outline"
      label={t('sensorConnect.forget', { name })}
      onPress={() => dispatch(sensorsActions.forgotten(address))}
    />
  );
  return (
    <>
      <Row
        icon={<LinkIcon sighting={sighting} link={link} />}
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={supported ? () => connect(link ?? 'connecting') : undefined}
        detail={builtIn ? undefined : <RadioFacts rssi={rssi} batteryPct={batteryPct} connected={link !== undefined} />}
        trailing={disconnect || forget}
      />
      {failure && <Failure failure={failure} />}
      {sensor?.measurements.map(measurement => (
        <MeasurementRow key={measurement.bareId ?? measurement.id} measurement={measurement} device={sensor.device} />
      ))}
      {sensor?.measurements.length === 0 && (
        <Txt kind="small" style={styles.note}>
          {t('sensorConnect.noProbe')}
        </Txt>
      )}
    </>
  );
});
