import { useState, type ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';

import type { Editor } from './useDrafting';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../contracts/limits';
import type { Annotation } from '../../Models/Annotation';

import { EntryDialog } from '../../Components/EntryDialog';
import { NumberField } from '../../Components/NumberField';
import { TextField } from '../../Components/TextField';

/** Asks for a text's words, or for a scale bar's real length. */
export function MarkDialog({ asked, act }: { asked: Annotation; act: Editor['act'] }): ReactElement {
  const { t } = useWords();
  const [mark, setMark] = useState(asked);
  const [tried, setTried] = useState(false);
  const errors = {
    text: mark.kind === 'text' && !mark.text.trim() ? t('common.required') : undefined,
    length: mark.kind === 'scale' && !(mark.length > 0) ? t('annotate.lengthInvalid') : undefined,
    unit: mark.kind === 'scale' && !mark.unit.trim() ? t('common.required') : undefined,
  };
  const shown: Partial<typeof errors> = tried ? errors : {};

  return (
    <EntryDialog
      title={t(`annotate.tool.${mark.kind}`)}
      confirm={{ label: t('common.done') }}
      complete={!Object.values(errors).some(Boolean)}
      onDone={() => act({ type: 'answer', mark })}
      onIncomplete={() => setTried(true)}
      onCancel={() => act({ type: 'cancel' })}
    >
      {submit => (
        <>
          {mark.kind === 'text' && (
            <TextField
              autoFocus
              hideLabel
              label={t('annotate.tool.text')}
              value={mark.text}
              maxLength={MAX_NAME_LENGTH}
              error={shown.text}
              onChangeText={text => setMark({ ...mark, text })}
              onSubmitEditing={submit}
            />
          )}
          {mark.kind === 'scale' && (
            <>
              <NumberField
                autoFocus
                positive
                label={t('annotate.length')}
                value={Number.isNaN(mark.length) ? null : mark.length}
                error={shown.length}
                onChange={length => setMark({ ...mark, length: length ?? NaN })}
                onSubmitEditing={submit}
              />
              <TextField
                label={t('common.unit')}
                value={mark.unit}
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={MAX_UNIT_LENGTH}
                error={shown.unit}
                onChangeText={unit => setMark({ ...mark, unit })}
                onSubmitEditing={submit}
              />
            </>
          )}
        </>
      )}
    </EntryDialog>
  );
}
