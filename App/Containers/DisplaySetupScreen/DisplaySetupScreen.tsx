import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { selectIsRecordingIn } from '../../Stores/Recording/Selectors';
import { useSetupForm } from './useSetupForm';

import { layout } from '../../Theme';
import { styles } from './DisplaySetupScreenStyle';

import type { Experiment } from '../../Models/Experiment';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { uiActions } from '../../Stores/Ui/Slice';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { SetupFields } from '../../Components/Setup/SetupFields';
import { Txt } from '../../Components/Txt';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { LayoutChooser } from '../Shared/LayoutChooser';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { Screen } from '../Shared/Screen';
import { DisplayTypeChoice } from './DisplayTypeChoice';

function DisplaySetup({ experiment, flow }: { experiment: Experiment; flow?: 'new' }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { isPhone, wide } = useLayout();
  const units = useAppSelector(selectUnits);
  const running = useAppSelector(state => selectIsRecordingIn(state, experiment.id));
  const { valid, isChanged, ...editing } = useSetupForm(experiment);

  function next(): void {
    if (!flow) {
      dispatch(uiActions.moved({ how: 'back' }));
      return;
    }
    dispatch(workspaceActions.draftKept());
    dispatch(
      uiActions.moved({ how: 'restart', to: { name: 'LiveCollection', params: { experimentId: experiment.id } } }),
    );
  }

  return (
    <Screen
      body={wide ? 'wide' : 'page'}
      footer={<Button label={t(flow ? 'common.next' : 'common.done')} disabled={!valid} onPress={next} />}
    >
      {running && <Notice text={t('setup.nextRun')} />}
      <Txt tone="muted">{t('setup.instruction')}</Txt>
      <View style={wide ? styles.sideBySide : layout.stack}>
        <View style={wide && layout.fill}>
          {isPhone ? <DisplayTypeChoice experiment={experiment} /> : <LayoutChooser />}
        </View>
        <View style={wide && layout.fill}>
          <SetupFields {...editing} inputs={experiment.inputs} units={units} />
        </View>
      </View>
      <LeaveGuard unsaved={isChanged && !valid} />
    </Screen>
  );
}

export default function DisplaySetupScreen({
  route: { params },
  navigation,
}: ScreenProps<'DisplaySetup'>): ReactElement {
  // A reload drops the draft and its sensors, so the wizard goes back to its first step.
  const [isDraftLost] = useState(
    useAppSelector(({ workspace }) => !!params.flow && workspace.experiment?.id !== params.experimentId),
  );
  useEffect(() => {
    if (isDraftLost) navigation.popTo('SensorConnect', params);
  }, [isDraftLost, navigation, params]);

  return (
    <ExperimentGate {...params}>
      {experiment => <DisplaySetup experiment={experiment} flow={params.flow} />}
    </ExperimentGate>
  );
}
