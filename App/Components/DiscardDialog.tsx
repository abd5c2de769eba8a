import type { ReactElement } from 'react';

import { useWords } from '../Helpers/useWords';

import { Dialog } from './Dialog';

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <Dialog
      title={t('unsaved.title')}
      message={t('unsaved.warning')}
      cancelLabel={t('unsaved.keepEditing')}
      onCancel={onKeep}
      confirm={{ kind: 'danger', label: t('common.discard'), onPress: onDiscard }}
    />
  );
}
