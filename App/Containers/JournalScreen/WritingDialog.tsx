import { useState, type ReactElement } from 'react';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import { styles } from './JournalScreenStyle';

import { MAX_TEXT_LENGTH } from '../../../contracts/limits';
import type { JournalEntry } from '../../Models/JournalEntry';
import { journalActions, type Writing } from '../../Stores/Journal/Slice';

import { Dialog } from '../../Components/Dialog';
import { Notice } from '../../Components/Notice';
import { TextField } from '../../Components/TextField';
import { LeaveGuard } from '../Shared/LeaveGuard';

interface Props {
  experimentId: string;
  writing: Writing;
  /** Without it, the text is a new note. */
  entry?: JournalEntry;
}

export function WritingDialog({ experimentId, writing, entry }: Props): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const dispatch = useAppDispatch();
  const stored = entry?.text ?? '';
  const [typed, setTyped] = useState(stored);
  const [warned, setWarned] = useState(false);
  const text = typed.trim();
  const isNote = !entry || entry.kind === 'note';
  const label = t(isNote ? 'journal.note' : 'journal.caption');

  function edit(next: string): void {
    setTyped(next);
    setWarned(false);
  }

  return (
    <Dialog
      wide
      title={label}
      cancelLabel={warned ? t('common.discard') : undefined}
      onCancel={() => (warned || text === stored ? dispatch(journalActions.writingEnded()) : setWarned(true))}
      confirm={{
        label: t('common.save'),
        disabled: isNote && !text,
        busy: writing.saving !== undefined,
        onPress: () => dispatch(journalActions.textWritten({ experimentId, entryId: entry?.id, text })),
      }}
    >
      <TextField
        autoFocus
        multiline
        hideLabel
        label={label}
        value={typed}
        onChangeText={edit}
        maxLength={MAX_TEXT_LENGTH}
        error={writing.failure && phrase(writing.failure)}
        style={styles.writing}
      />
      {warned && <Notice tone="caution" text={t('unsaved.title')} />}
      <LeaveGuard unsaved={text !== stored} />
    </Dialog>
  );
}
