import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';
import { useJournal } from '../Shared/useJournal';

import { layout } from '../../Theme';
import { styles } from './JournalExportScreenStyle';

import { MAX_NAME_LENGTH } from '../../../contracts/limits';
import { assessmentsOf, verdictOf } from '../../Models/Assessment';
import type { Experiment } from '../../Models/Experiment';
import type { ReportFormat, ReportTarget } from '../../Models/Report';
import { journalExportActions } from '../../Stores/JournalExport/Slice';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import { outlineOf } from './Outline';

import { Button } from '../../Components/Button';
import { Choice } from '../../Components/Choice';
import { Panel, PanelLine } from '../../Components/Panel';
import { StateMessage } from '../../Components/StateMessage';
import { TextField } from '../../Components/TextField';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { JournalPending } from '../Shared/JournalPending';
import { Screen } from '../Shared/Screen';
import { ExportProgress, LinkDialog } from './ExportOutcome';
import { HAND_OVER, KeptReports } from './KeptReports';

const FORMATS = ['pdf', 'html'] as const;

function Targets({ onExport }: { onExport: (target: ReportTarget) => void }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const signedIn = useAppSelector(state => state.account.user !== null);
  return (
    <View style={layout.wrappingRow}>
      <Button
        kind="secondary"
        icon="cloud-upload-outline"
        label={t(signedIn ? 'journalExport.upload' : 'journalExport.signIn')}
        onPress={() => (signedIn ? onExport('upload') : routes.navigate('SignIn'))}
        style={styles.action}
      />
      <Button icon={HAND_OVER.icon} label={t(HAND_OVER.key)} onPress={() => onExport('share')} style={styles.action} />
    </View>
  );
}

function JournalExport({ experiment }: { experiment: Experiment }): ReactElement {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const { id: experimentId, studentNames = '' } = experiment;
  const journal = useJournal(experimentId);
  const { job, link } = useAppSelector(state => state.journalExport);
  const [typedTitle, setTypedTitle] = useState(experiment.title);
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const entries = journal.entries ?? [];
  const assessments = assessmentsOf(experiment.pages);
  const answered = assessments.filter(assessment => verdictOf(assessment) !== 'unanswered');

  useEffect(() => () => void dispatch(journalExportActions.dismissed()), [dispatch]);

  function exportTo(target: ReportTarget): void {
    const title = typedTitle.trim() || experiment.title;
    const work = {
      title,
      studentNames: studentNames.trim(),
      exportedAt: new Date().toISOString(),
      entries,
      assessments,
    };
    dispatch(journalExportActions.requested({ experimentId, format, target, outline: outlineOf(work, t, language) }));
  }

  if (!journal.entries || entries.length + assessments.length === 0) {
    return (
      <Screen footer={job && <ExportProgress job={job} />}>
        <KeptReports experimentId={experimentId} />
        {journal.entries ? (
          <StateMessage icon="notebook-outline" text={t('journal.empty')} />
        ) : (
          <JournalPending journal={journal} />
        )}
        {!!link && <LinkDialog link={link} />}
      </Screen>
    );
  }

  return (
    <Screen footer={job ? <ExportProgress job={job} /> : <Targets onExport={exportTo} />}>
      <KeptReports experimentId={experimentId} />
      <TextField
        label={t('journalExport.reportTitle')}
        value={typedTitle}
        placeholder={experiment.title}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setTypedTitle}
      />
      <TextField
        label={t('journalExport.names')}
        value={studentNames}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={names => dispatch(workspaceActions.edited({ studentNames: names }))}
      />
      <Choice
        label={t('journalExport.format')}
        hint={t(`journalExport.${format}Hint`)}
        options={FORMATS.map(value => ({ value, label: t(`journalExport.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <Panel label={t('journalExport.contents')}>
        <PanelLine name={t('journalExport.entries')} value={String(entries.length)} />
        {assessments.length > 0 && (
          <PanelLine
            name={t('journalExport.answered')}
            value={t('journalExport.someOf', { some: answered.length, all: assessments.length })}
          />
        )}
      </Panel>
      {!!link && <LinkDialog link={link} />}
    </Screen>
  );
}

export default function JournalExportScreen({ route: { params } }: ScreenProps<'JournalExport'>): ReactElement {
  return (
    <ExperimentGate experimentId={params.experimentId}>
      {experiment => <JournalExport experiment={experiment} />}
    </ExperimentGate>
  );
}
