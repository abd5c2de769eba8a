import type { ReactElement } from 'react';

import { G } from 'react-native-svg';
import { Arrow, Box, Disc, Label, paint, Shape } from './Strokes';

export function ResistorAndLamp(): ReactElement {
  return (
    <G>
      <Shape d="M214 100H60V290H420V100H266M150 290V380H330V290" width={2.5} />
      <Shape d="M214 76v48M252 76v48M228 100h24" width={2.5} />
      <Shape d="M228 89v22M266 89v22" width={4.5} />
      <Arrow from={[206, 136]} to={[282, 66]} colour={paint.line} width={1.75} />
      <Label words="+" at={[198, 88]} bold />
      <Label words="Variable supply, 0 to 6 V" at={[240, 44]} />
      <Arrow from={[160, 84]} to={[96, 84]} />
      <Disc at={[60, 195]} r={25} fill={paint.sensor} />
      <Label words="A" at={[60, 201]} bold />
      <Label words="+" at={[44, 162]} bold />
      <Label words="Current sensor" at={[96, 201]} anchor="start" />
      <Box at={[200, 276, 80, 28]} fill={paint.wood} round={0} />
      <Label words="47 Ω resistor" at={[240, 262]} />
      <Disc at={[150, 290]} r={3.5} fill={paint.line} />
      <Disc at={[330, 290]} r={3.5} fill={paint.line} />
      <Disc at={[240, 380]} r={25} fill={paint.sensor} />
      <Label words="V" at={[240, 386]} bold />
      <Label words="+" at={[202, 370]} bold />
      <Label words="Voltage sensor" at={[240, 428]} />
      <Box at={[60, 450, 360, 60]} fill={paint.wall} round={8} />
      <Shape d="M78 480h84" width={2.5} />
      <Disc at={[120, 480]} r={18} fill={paint.yellow} />
      <Shape d="M107.5 467.5l25 25m0-25l-25 25" />
      <Label words="For the second run, the|lamp replaces the resistor" at={[176, 476]} anchor="start" />
    </G>
  );
}
