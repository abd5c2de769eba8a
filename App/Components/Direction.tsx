import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { MirroredContext, useMirrored } from '../Helpers/useMirrored';

interface Props extends ViewProps {
  /** False keeps graphs and numbers left to right. Left out, it follows the surrounding layout. */
  mirrored?: boolean;
}

/** A view that sets the reading direction of all that it holds. */
export function Direction({ mirrored, style, ...view }: Props): ReactElement {
  const inherited = useMirrored();
  const direction = (mirrored ?? inherited) ? 'rtl' : 'ltr';
  const directed: ViewProps & { dir?: string } =
    Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return (
    <MirroredContext value={direction === 'rtl'}>
      <View {...view} {...directed} />
    </MirroredContext>
  );
}
