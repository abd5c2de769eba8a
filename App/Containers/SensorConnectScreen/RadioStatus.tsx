import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';
import { styles } from './SensorConnectScreenStyle';

import type { RadioState } from '../../Models/SensorDevice';
import { sensorsActions } from '../../Stores/Sensors/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Spinner } from '../../Components/Spinner';
import { Txt } from '../../Components/Txt';

const MENDED_IN_SETTINGS: readonly RadioState[] = ['off', 'denied', 'locationOff'];
/** The system does not tell the app when these have been mended. */
const TO_RETRY: readonly RadioState[] = ['denied', 'locationOff', 'failed'];

/** What the search is doing, or why it cannot run. */
export function RadioStatus(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const scans = useServices().radio.discovery === 'scan';
  const state = useAppSelector(({ sensors }) => sensors.radio);
  const found = useAppSelector(({ sensors }) => sensors.nearby.length > 0);

  if (state !== null && state !== 'on') {
    const mendable = MENDED_IN_SETTINGS.includes(state);
    const settings = {
      label: t('common.openSettings'),
      onPress: () => dispatch(sensorsActions.settingsRequested(state)),
    };
    return (
      <>
        <Notice
          tone={mendable ? 'caution' : 'info'}
          icon="bluetooth-off"
          text={t(state === 'unsupported' && !scans ? 'radio.otherBrowser' : `radio.${state}`)}
          action={scans && mendable ? settings : undefined}
        />
        {TO_RETRY.includes(state) && (
          <Button kind="secondary" label={t('common.retry')} onPress={() => dispatch(sensorsActions.searchStarted())} />
        )}
      </>
    );
  }
  if (!scans) {
    const choose = (): void => void dispatch(sensorsActions.chooserRequested());
    return (
      <Button
        kind="secondary"
        icon="bluetooth"
        label={t('sensorConnect.find')}
        busy={state === null}
        onPress={choose}
      />
    );
  }
  return (
    <View style={styles.status}>
      <Txt kind="small" tone="muted" style={layout.fill}>
        {t(found ? 'sensorConnect.nearestFirst' : 'sensorConnect.noneYet')}
      </Txt>
      <Spinner label={t('sensorConnect.searching')} />
    </View>
  );
}
