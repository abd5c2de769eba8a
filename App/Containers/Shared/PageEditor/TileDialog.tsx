import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { useWords } from '../../../Helpers/useWords';
import { useAppSelector } from '../../../Stores/Hooks';

import { questionFaults, tidied } from '../../../Models/Assessment';
import type { Setup } from '../../../Models/Experiment';
import type { Column } from '../../../Models/Run';
import type { Tile } from '../../../Models/Tile';

import { Dialog } from '../../../Components/Dialog';
import { DiscardDialog } from '../../../Components/DiscardDialog';
import { MarkdownField } from '../../../Components/Tiles/MarkdownField';
import { QuestionFields } from '../../../Components/Tiles/QuestionFields';
import { DisplaySettings } from '../DisplaySettings';
import { LeaveGuard } from '../LeaveGuard';
import { MediaFields } from './MediaFields';

interface Props {
  tile: Tile;
  columns: readonly Column[];
  setup: Pick<Setup, 'mode' | 'typedColumns'>;
  /** Whether the screen already asks before it is left. */
  guarded: boolean;
  onSave: (tile: Tile) => void;
  onClose: () => void;
}

export function TileDialog({ tile: given, columns, setup, guarded, onSave, onClose }: Props): ReactElement {
  const { t } = useWords();
  const [doubting, setDoubting] = useState(false);
  const copying = useAppSelector(state => state.picker.step.name === 'copying');
  const { values, dirty, submitCount, setValues, submitForm } = useFormik<{ tile: Tile }>({
    initialValues: { tile: given },
    validateOnChange: false,
    validate: ({ tile }) =>
      tile.kind === 'assessment' && questionFaults(tile.config).length > 0 ? { tile: 'faulty' } : {},
    onSubmit({ tile }) {
      if (tile !== given) onSave(tile.kind === 'assessment' ? { ...tile, config: tidied(tile.config) } : tile);
      onClose();
    },
  });
  const change = (tile: Tile): void => void setValues({ tile });

  function fieldsOf(tile: Tile): ReactElement {
    switch (tile.kind) {
      case 'text':
        return (
          <MarkdownField
            value={tile.config.markdown}
            onChange={markdown => change({ ...tile, config: { markdown } })}
          />
        );
      case 'assessment':
        return (
          <QuestionFields
            assessment={tile.config}
            showFaults={submitCount > 0}
            onChange={config => change({ ...tile, config })}
          />
        );
      case 'image':
      case 'video':
        return <MediaFields tile={tile} onChange={change} />;
      default:
        return <DisplaySettings tile={tile} columns={columns} setup={setup} onChange={change} />;
    }
  }

  return (
    <Dialog
      wide
      title={t(`tileKinds.${values.tile.kind}`)}
      confirm={{ label: t('common.done'), disabled: copying, onPress: () => void submitForm() }}
      onCancel={dirty ? () => setDoubting(true) : onClose}
    >
      {fieldsOf(values.tile)}
      {doubting && <DiscardDialog onDiscard={onClose} onKeep={() => setDoubting(false)} />}
      <LeaveGuard unsaved={dirty && !guarded} />
    </Dialog>
  );
}
