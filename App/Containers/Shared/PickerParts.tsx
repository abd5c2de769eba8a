import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';

import { styles } from './MediaStyle';

import { pickerActions, type PickerStep } from '../../Stores/Picker/Slice';

import { Notice } from '../../Components/Notice';

const LENS_SHARE_OF_WINDOW = 0.5;

/** Says why the camera or the gallery gave nothing. */
export function PickerNotice({ step }: { step: PickerStep }): ReactElement | null {
  const { t } = useWords();
  const phrase = usePhrase();
  const dispatch = useAppDispatch();
  const { canOpenSettings } = useServices().ports.permissions;
  if (step.name === 'failed') return <Notice tone="danger" text={phrase(step.failure)} />;
  if (step.name !== 'denied') return null;
  const settings = {
    label: t('common.openSettings'),
    onPress: (): unknown => dispatch(pickerActions.settingsRequested()),
  };
  return (
    <Notice
      tone="caution"
      text={t(`media.denied.${step.permission}`)}
      action={canOpenSettings ? settings : undefined}
    />
  );
}

/** The frame of a camera view in a dialog. */
export function Lens({ children, onError }: { children: ReactNode; onError: () => void }): ReactElement {
  return (
    <View style={[styles.lens, { height: useLayout().height * LENS_SHARE_OF_WINDOW }]}>
      <ErrorBoundary fallback={null} onError={onError}>
        <Suspense>{children}</Suspense>
      </ErrorBoundary>
    </View>
  );
}
