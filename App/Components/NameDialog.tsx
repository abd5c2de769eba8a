import { useState, type ReactElement } from 'react';

import { useWords } from '../Helpers/useWords';

import { MAX_NAME_LENGTH } from '../../contracts/limits';

import { EntryDialog } from './EntryDialog';
import { TextField } from './TextField';

interface Props {
  title: string;
  initial: string;
  onSave: (name: string) => void;
  /** Called after saving too. */
  onClose: () => void;
}

/** Asks for one name, as when renaming. */
export function NameDialog({ title, initial, onSave, onClose }: Props): ReactElement {
  const { t } = useWords();
  const [typed, setTyped] = useState(initial);
  const name = typed.trim();

  function save(): void {
    onSave(name);
    onClose();
  }

  return (
    <EntryDialog
      title={title}
      confirm={{ label: t('common.save'), disabled: !name }}
      complete={!!name}
      onDone={save}
      onCancel={onClose}
    >
      {submit => (
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('common.name')}
          maxLength={MAX_NAME_LENGTH}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      )}
    </EntryDialog>
  );
}
