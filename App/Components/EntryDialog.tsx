import type { ReactElement, ReactNode } from 'react';

import { useEager } from '../Helpers/useEager';

import type { ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Omit<DialogProps, 'children' | 'confirm'> {
  confirm: Pick<ButtonProps, 'label' | 'disabled'>;
  complete: boolean;
  onDone: () => void;
  /** It was submitted while not `complete`. */
  onIncomplete?: () => void;
  /** `submit` is for the fields' Enter key. */
  children: (submit: () => void) => ReactNode;
}

/** A dialog of fields. Once submitted it goes at once, a frame before the screen takes in its values. */
export function EntryDialog(props: Props): ReactElement | null {
  const { confirm, complete, onDone, onIncomplete, children, ...dialog } = props;
  const [isDone, finish] = useEager(false, () => onDone());
  if (isDone) return null;

  const submit = (): void => (complete ? finish(true) : onIncomplete?.());
  return (
    <Dialog {...dialog} confirm={{ ...confirm, onPress: submit }}>
      {children(submit)}
    </Dialog>
  );
}
