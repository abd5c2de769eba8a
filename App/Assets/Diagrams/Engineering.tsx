import type { ReactElement } from 'react';

import { G } from 'react-native-svg';
import { Bench, Cup, FlatPhone, Floor, SensorCase, Stand } from './Apparatus';
import { Arrow, Box, Disc, Label, paint, Shape, Span, times, Tube } from './Strokes';

export function QuietBox(): ReactElement {
  return (
    <G>
      <Bench y={360} />
      <Box at={[30, 190, 220, 169]} fill={paint.card} />
      <Box at={[38, 198, 204, 153]} fill={paint.cloth} />
      <Box at={[58, 218, 164, 115]} fill={paint.white} round={10} />
      <Shape d="M22 212V180H258v32h-8V190H30v22z" fill={paint.card} />
      <Box at={[247, 202, 14, 26]} fill={paint.yellow} />
      <Box at={[19, 202, 14, 26]} fill={paint.yellow} />
      <Box at={[100, 311, 80, 22]} fill={paint.leaf} round={6} />
      <Box at={[120, 279, 40, 32]} fill={paint.dark} round={6} />
      <Shape
        d="M170 272q10 14 4 30M184 260q16 20 8 44M110 272q-10 14-4 30M96 260q-16 20-8 44"
        colour={paint.motion}
        width={3}
      />
      <Shape d="M282 270q14 30 0 60M310 262q17 38 0 76M338 254q20 46 0 92" colour={paint.motion} width={1.25} />
      <FlatPhone at={[424, 360]} />
      <Label words="Shoebox|with lid" at={[66, 104]} to={[66, 185]} anchor="middle" />
      <Label words="Buzzer" at={[140, 78]} to={[140, 288]} anchor="middle" />
      <Label words="Lining" at={[206, 123]} to={[206, 208]} anchor="middle" />
      <Label words="Tape over the gap" at={[300, 190]} to={[255, 214]} />
      <Label words="Phone" at={[424, 296]} to={[424, 351]} anchor="middle" />
      <Label words="Sponge" at={[66, 412]} to={[112, 323]} anchor="middle" />
      <Shape d="M140 382v50M392 382v50" colour={paint.faint} width={1} />
      <Span from={[140, 422]} to={[392, 422]} words="50 cm" at={[266, 448]} />
    </G>
  );
}

function Building({ y }: { y: number }): ReactElement {
  return (
    <G transform={`translate(240 ${y})`}>
      <Box at={[-100, -40, 200, 40]} fill={paint.cloth} round={4} />
      <Box at={[-94, -34, 194, 28]} fill={paint.white} />
      <Shape d="M-88-25H99M-88-16H99" colour={paint.metal} width={1} />
      <FlatPhone at={[0, -40]} length={110} />
      <Tube d="M-78-43h17l5-11h14M78-43h-17l-5-11h-14" fill={paint.yellow} width={3} />
    </G>
  );
}

export function EarthquakeRollers(): ReactElement {
  return (
    <G>
      <Label words="Fixed" at={[14, 30]} anchor="start" bold />
      <Floor y={170} />
      <Box at={[44, 161, 392, 8]} fill={paint.card} />
      <Building y={160} />
      <Tube d="M112 158h25v-26M368 158h-25v-26" fill={paint.yellow} width={3} />
      <Label words="Phone" at={[240, 66]} to={[240, 111]} anchor="middle" />
      <Label words="Book" at={[116, 96]} to={[160, 123]} />
      <Label words="Tape" at={[390, 124]} to={[346, 146]} />
      <Label words="Card" at={[74, 214]} to={[74, 165]} anchor="middle" />
      <Label words="On rollers" at={[14, 274]} anchor="start" bold />
      <Floor y={400} />
      <Box at={[44, 391, 392, 8]} fill={paint.card} />
      {[166, 222, 258, 314].map(x => (
        <G key={x}>
          <Disc at={[x, 382]} r={8} fill={paint.wood} />
          <Disc at={[x, 382]} r={1.5} fill={paint.line} />
        </G>
      ))}
      <Building y={373} />
      <Shape d="M140 356L62 388M340 356l78 32" colour={paint.motion} width={2.5} />
      <Tube d="M52 388h16M412 388h16" fill={paint.yellow} width={3} />
      <Label words="Rubber band" at={[400, 318]} to={[386, 375]} anchor="middle" />
      <Label words="Pencils" at={[120, 444]} to={[163, 386]} anchor="middle" />
      <Arrow from={[180, 464]} to={[300, 464]} both />
      <Label words="Slide the card 4 cm, to and fro" at={[240, 496]} colour={paint.motion} bold />
    </G>
  );
}

export function KeepItHot(): ReactElement {
  return (
    <G>
      <Bench y={470} />
      <Box at={[180, 456, 140, 13]} fill={paint.card} round={4} />
      {times(9).flatMap(row =>
        [-1, 1].map(side => (
          <Disc key={`${row} ${side}`} at={[250 + side * (61 + row * 2.4), 444 - row * 17]} r={8} fill={paint.glass} />
        )),
      )}
      <Cup at={[250, 456]} wall={3} />
      <Box at={[166, 273, 76, 7]} fill={paint.card} />
      <Box at={[258, 273, 76, 7]} fill={paint.card} />
      <Tube d="M250 404V150" fill={paint.metal} width={5} />
      <SensorCase at={[250, 100]} size={[44, 100]} />
      <Stand at={[60, 470]} top={70} clamps={[[250, 170]]} />
      <Label words="Temperature|sensor" at={[330, 80]} to={[264, 75]} />
      <Label words="Clamp" at={[330, 175]} to={[262, 170]} />
      <Label words="Card lid" at={[366, 258]} to={[320, 276]} />
      <Label words="Bubble|wrap" at={[366, 347]} to={[326, 342]} />
      <Label words="100 mL|of water" at={[146, 385]} to={[220, 380]} />
      <Label words="Cork mat" at={[366, 446]} to={[312, 463]} />
    </G>
  );
}
