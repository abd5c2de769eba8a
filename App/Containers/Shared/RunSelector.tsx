import { useState, type ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';

import { selectVisibleRuns } from '../../Stores/Workspace/Selectors';

import { RunsDialog } from './Record/RunsDialog';
import { ToolButton } from './Record/ToolButton';

/** A button that says which runs are on show, and opens the list to toggle, rename and delete them. */
export function RunSelector(): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const visible = useAppSelector(selectVisibleRuns);
  const [open, setOpen] = useState(false);
  const title = t('live.runs');
  const onShow = visible.length === 1 ? names.run(visible[0]) : t('home.runs', { count: visible.length });
  const texts = visible.length === 0 ? { label: title } : { label: onShow, spoken: `${title}: ${onShow}` };

  return (
    <>
      <ToolButton icon="layers-outline" {...texts} onPress={() => setOpen(true)} />
      {open && <RunsDialog onClose={() => setOpen(false)} />}
    </>
  );
}
