import { useEffect, useId } from 'react';

import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { pickerActions, type PickerStep } from '../../Stores/Picker/Slice';

const IDLE: PickerStep = { name: 'idle' };

export interface Picker {
  owner: string;
  step: PickerStep;
  openCamera(): void;
  reportCameraFault(): void;
  close(): void;
}

/** One control's view of the camera and the gallery, which several controls on a page share. */
export function usePicker(): Picker {
  const owner = useId();
  const dispatch = useAppDispatch();
  const step = useAppSelector(({ picker }) => (picker.owner === owner ? picker.step : IDLE));
  const stepTo = (next: PickerStep): unknown => dispatch(pickerActions.stepped({ owner, step: next }));

  useEffect(() => () => void dispatch(pickerActions.stepped({ owner, step: IDLE })), [dispatch, owner]);

  return {
    owner,
    step,
    openCamera: () => dispatch(pickerActions.cameraRequested({ owner })),
    reportCameraFault: () => stepTo({ name: 'failed', failure: { key: 'media.cameraFailed' } }),
    close: () => stepTo(IDLE),
  };
}
