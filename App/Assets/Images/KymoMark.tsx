import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { palette } from '../../Theme';

/** Kymo's mark: a kymograph's trace with its pen. */
export function KymoMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 108 108">
      <Rect width={108} height={108} rx={24} fill={palette.accent} />
      <Path
        d="M18 58h8c7 0 6-30 13-30s7 52 15 52s7-36 14-36s5 14 13 14h3"
        fill="none"
        stroke={palette.ink}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={86} cy={58} r={6.5} fill={palette.page} stroke={palette.ink} strokeWidth={4} />
    </Svg>
  );
}
