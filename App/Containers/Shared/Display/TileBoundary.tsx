import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useWords } from '../../../Helpers/useWords';

import { styles } from '../PageViewStyle';

import type { Tile } from '../../../Models/Tile';

import { Notice } from '../../../Components/Notice';

function Failure({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.failure}>
      <Notice
        tone="caution"
        text={t('displays.tileFailed')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

/** Keeps a fault in one tile from the rest of the page. A change to the tile tries it again. */
export function TileBoundary({ tile, children }: { tile: Tile; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Failure} resetKeys={[tile]}>
      {children}
    </ErrorBoundary>
  );
}
