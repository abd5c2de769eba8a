import { lazy, Suspense, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useWindowDimensions } from 'react-native';

import { PhoneContext } from '../../Helpers/useLayout';
import { MirroredContext } from '../../Helpers/useMirrored';
import { NumbersContext } from '../../Helpers/useNumbers';
import { useAppSelector } from '../../Stores/Hooks';
import { useReloadGuard } from '../Shared/useReloadGuard';
import { useServices } from './ServicesContext';
import { useGuestScreens } from './useGuestScreens';
import { useListAwaited } from './useListAwaited';

import { layout } from '../../Theme';

import { isPhoneScreen } from '../../Models/FormFactor';
import { readsRightToLeft } from '../../Models/Language';
import { numberText } from '../../Signal/NumberText';
import { selectDecimalMark } from '../../Stores/Settings/Selectors';
import type { Router } from './Moves';

import { Direction } from '../../Components/Direction';
import { MenuLayer } from '../../Components/Menu/MenuAnchor';
import { ScreenStack } from './ScreenStack';
import { Toaster } from './Toaster';

const ExportDialog = lazy(() => import('../Shared/ExportDialog'));

/** Follows an export from any screen. A quick one that succeeds shows nothing. */
function ExportWatch(): ReactElement {
  const job = useAppSelector(state => state.export.job);
  return <Suspense>{job?.noticeable && <ExportDialog job={job} />}</Suspense>;
}

/** Reloading or closing a browser's tab would end the run. */
function RunGuard(): null {
  useReloadGuard(useAppSelector(state => state.recording.phase !== 'idle'));
  return null;
}

/** Gives the screens their language, number style and form factor, once the settings are read. */
export function Shell({ router }: { router: Router }): ReactElement | null {
  const language = useAppSelector(state => state.settings.shownLanguage);
  const decimalMark = useAppSelector(selectDecimalMark);
  const numbers = useMemo(() => numberText(decimalMark), [decimalMark]);
  // Unfolding a phone changes its screen along with the window.
  useWindowDimensions();
  const isPhone = isPhoneScreen(useServices().ports.device.screenSize());
  useGuestScreens();
  const listAwaited = useListAwaited();
  if (!language || listAwaited) return null;
  return (
    <PhoneContext value={isPhone}>
      <NumbersContext value={numbers}>
        <MirroredContext value={readsRightToLeft(language)}>
          <StatusBar barStyle="dark-content" />
          <RunGuard />
          <MenuLayer>
            <Direction style={layout.fill}>
              <ScreenStack router={router} />
              <ErrorBoundary fallback={null}>
                <ExportWatch />
              </ErrorBoundary>
              <ErrorBoundary fallback={null}>
                <Toaster />
              </ErrorBoundary>
            </Direction>
          </MenuLayer>
        </MirroredContext>
      </NumbersContext>
    </PhoneContext>
  );
}
