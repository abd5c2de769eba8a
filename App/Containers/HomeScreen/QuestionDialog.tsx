import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import { experimentsActions } from '../../Stores/Experiments/Slice';

import { Dialog } from '../../Components/Dialog';
import { NameDialog } from '../../Components/NameDialog';
import type { Question } from './ExperimentRow';

interface Props {
  question: Question;
  onClose: () => void;
}

export default function QuestionDialog({ question, onClose }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { id: experimentId, title } = question.about;

  function remove(): void {
    dispatch(experimentsActions.deleteRequested({ experimentId }));
    onClose();
  }

  return question.kind === 'rename' ? (
    <NameDialog
      title={t('home.renameTitle')}
      initial={title}
      onSave={name => dispatch(experimentsActions.renameRequested({ experimentId, title: name }))}
      onClose={onClose}
    />
  ) : (
    <Dialog
      title={t('home.deleteTitle', { title })}
      message={t('home.deleteWarning')}
      confirm={{ label: t('common.delete'), kind: 'danger', onPress: remove }}
      onCancel={onClose}
    />
  );
}
