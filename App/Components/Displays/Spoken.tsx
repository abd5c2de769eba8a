import type { ComponentPropsWithRef, ReactElement } from 'react';
import { View } from 'react-native';

import { useTicker } from '../../Helpers/useTicker';

type Props = ComponentPropsWithRef<typeof View> & { summary: () => string; everyMs: number };

/** A display's summary changes throughout a run, and this is all that renders for it. */
export function Spoken({ summary, everyMs, ...view }: Props): ReactElement {
  return <View {...view} aria-label={useTicker(summary, everyMs)} />;
}
