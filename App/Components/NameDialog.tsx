import { useState, type ReactElement } from 'react';

import { useEager } from '../Helpers/useEager';
import { useWords } from '../Helpers/useWords';

import { MAX_NAME_LENGTH } from '../../contracts/limits';

import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface Props {
  title: string;
  initial: string;
  onSave: (name: string) => void;
  /** Called after saving too. */
  onClose: () => void;
}

/** Asks for one name, as when renaming. */
export function NameDialog({ title, initial, onSave, onClose }: Props): ReactElement | null {
  const { t } = useWords();
  const [typed, setTyped] = useState(initial);
  const name = typed.trim();
  const [isDone, finish] = useEager(false, () => {
    onSave(name);
    onClose();
  });
  if (isDone) return null;

  function save(): void {
    if (name) finish(true);
  }

  return (
    <Dialog title={title} confirm={{ label: t('common.save'), onPress: save, disabled: !name }} onCancel={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
