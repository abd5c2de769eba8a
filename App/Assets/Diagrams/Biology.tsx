import type { ReactElement } from 'react';

import { G } from 'react-native-svg';
import { Beaker, Bench, Floor, Head, SensorCase } from './Apparatus';
import { Arrow, Box, Disc, Label, paint, Shape, Span, times, Tube } from './Strokes';

export function WalkingFaster(): ReactElement {
  return (
    <G>
      <Floor y={400} />
      <Tube d="M226 144l-30 46-8 46" fill={paint.skin} width={13} />
      <Tube d="M228 244l-16 68-42 58" fill={paint.dark} width={25} />
      <Shape d="M152 368l24 14 16 17h-20l-26-20z" fill={paint.white} />
      <Tube d="M232 244l36 64 22 70" fill={paint.dark} width={25} />
      <Shape d="M282 399l-5-14 27-8q20-4 24 6z" fill={paint.white} />
      <Head at={[236, 90]} />
      <Tube d="M232 142l-2 86" fill={paint.cloth} width={44} />
      <Box at={[253, 204, 11, 46]} fill={paint.sensor} round={4} />
      <Tube d="M226 182l-2 22 42 24" fill={paint.skin} width={13} />
      <Tube d="M231 142l-5 42" fill={paint.cloth} width={18} />
      <Arrow from={[300, 130]} to={[390, 130]} />
      <Label words="Phone held flat|at the waist" at={[320, 200]} to={[260, 210]} />
      {[40, 440].map(x => (
        <Shape key={x} d={`M${x - 18} 399h36m-31 0l10-44h6l10 44z`} fill={paint.motion} />
      ))}
      <Label words="Start" at={[40, 342]} />
      <Label words="Finish" at={[440, 342]} />
      <Shape d="M150 414v20M282 414v20M40 414v70M440 414v70" colour={paint.faint} width={1} />
      <Span from={[150, 426]} to={[282, 426]} words="One step" at={[216, 450]} />
      <Span from={[40, 476]} to={[440, 476]} words="20 m" at={[240, 500]} />
    </G>
  );
}

export function BreathingSeeds(): ReactElement {
  const peas = [7, 6, 5].flatMap((count, row) => times(count).map(pea => [163 + row * 9.5 + pea * 19, 447 - row * 16]));
  return (
    <G>
      <Bench y={460} />
      <Shape
        d="M192 190v36q-44 10-44 52V445q0 14 14 14H278q14 0 14-14V278q0-42-44-52v-36z"
        fill={paint.glass}
        width={2}
      />
      <Box at={[203, 190, 34, 116]} fill={paint.metal} round={6} />
      <Shape d="M212 270h16M212 280h16M212 290h16" />
      <Shape d="M187 172h66l-7 40h-52z" fill={paint.dark} />
      <SensorCase at={[220, 120]} size={[76, 104]} />
      {peas.map(([x, y], index) => (
        <G key={index} transform={`translate(${x} ${y}) rotate(${((index * 47) % 100) - 50})`}>
          <Tube d="M0-7q5-5 1-11" fill={paint.white} width={1.5} />
          <Disc at={[0, 0]} r={9} fill={paint.leaf} />
        </G>
      ))}
      <Arrow from={[180, 384]} to={[186, 326]} width={2} />
      <Arrow from={[260, 384]} to={[254, 326]} width={2} />
      <Label words="CO₂" at={[220, 362]} colour={paint.motion} bold />
      <Beaker at={[396, 459]} size={[92, 96]} level={66} />
      {[358, 385, 412].map((x, cube) => (
        <Box key={x} at={[x, 387 + (cube % 2) * 3, 22, 22]} fill={paint.white} round={5} />
      ))}
      <Label words="CO₂ sensor" at={[310, 105]} to={[248, 100]} />
      <Label words="Airtight fit" at={[310, 190]} to={[246, 185]} />
      <Label words="250 mL|bottle" at={[104, 295]} to={[158, 290]} />
      <Label words="Peas" at={[104, 436]} to={[171, 431]} />
      <Label words="Iced water, for|the third run" at={[396, 300]} to={[396, 428]} anchor="middle" />
    </G>
  );
}

export function GripFatigue(): ReactElement {
  return (
    <G>
      <Floor y={480} />
      <G transform="translate(-44 -96) scale(1.3)">
        <Tube d="M140 220V440M140 352H246V440" fill={paint.card} width={7} />
        <Tube d="M174 328h90l4 96" fill={paint.dark} width={30} />
        <Shape d="M251 442v-15h32q24 4 24 15z" fill={paint.white} />
        <Head at={[175, 142]} />
        <Tube d="M171 196V306" fill={paint.cloth} width={46} />
        <Box at={[254, 240, 16, 52]} fill={paint.dark} round={5} />
        <SensorCase at={[262, 226]} size={[32, 40]} />
        <Tube d="M171 230v36h80" fill={paint.skin} width={15} />
        <Tube d="M171 196v38" fill={paint.cloth} width={20} />
        <Box at={[246, 254, 30, 26]} fill={paint.skin} round={9} />
        <Shape d="M264 261h11M264 267h12M264 273h11" width={1} />
        <Shape d="M183 243h13v13" colour={paint.measure} />
      </G>
      <Label words="90°" at={[236, 222]} colour={paint.measure} bold />
      <Label words="Hand|dynamometer" at={[338, 132]} to={[308, 180]} />
      <Label words="Forearm|muscles" at={[350, 322]} to={[214, 252]} />
      <Label words="Back|upright" at={[96, 160]} to={[156, 170]} />
      <Label words="Feet flat" at={[384, 450]} to={[334, 470]} />
    </G>
  );
}
