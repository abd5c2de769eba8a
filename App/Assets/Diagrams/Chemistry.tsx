import type { ReactElement } from 'react';

import { Circle, G } from 'react-native-svg';
import { Beaker, Bench, Cup, SensorCase, Stand } from './Apparatus';
import { Arrow, Box, Disc, Label, paint, Shape, times, Tube } from './Strokes';

const BARREL_START = 130;
const PER_ML = 9;

function Syringe({ y, millilitres }: { y: number; millilitres: number }): ReactElement {
  const air = millilitres * PER_ML;
  return (
    <G transform={`translate(${BARREL_START} ${y})`}>
      <Box at={[-42, -6, 44, 12]} fill={paint.water} />
      <Box at={[-32, -10, 20, 20]} fill={paint.metal} />
      <SensorCase at={[-78, 0]} size={[76, 62]} />
      <Box at={[0, -28, 196, 56]} fill={paint.glass} round={4} />
      <Box at={[0, -28, air, 56]} fill={paint.water} round={4} />
      {times(16).map(dot => (
        <Circle key={dot} cx={6 + ((air - 12) * dot) / 15} cy={((dot * 16) % 41) - 22} r={2.2} fill={paint.measure} />
      ))}
      <Box at={[air + 10, -8, 196, 16]} fill={paint.white} />
      <Box at={[air, -27, 12, 54]} fill={paint.dark} />
      <Box at={[air + 204, -26, 8, 52]} fill={paint.white} round={3} />
      <Box at={[194, -42, 7, 84]} fill={paint.glass} round={3} />
      <Shape
        d={times(10)
          .map(mark => `M${(mark + 1) * 2 * PER_ML} 28v${mark % 5 === 4 ? -13 : -7}`)
          .join('')}
        width={1}
      />
      <Label words={`${millilitres} mL`} at={[air, 52]} colour={paint.measure} bold />
    </G>
  );
}

export function SqueezingAir(): ReactElement {
  return (
    <G>
      <Syringe y={170} millilitres={10} />
      <Label words="Pressure|sensor" at={[52, 72]} to={[52, 146]} anchor="middle" />
      <Label words="Trapped|air" at={[168, 72]} to={[168, 152]} anchor="middle" />
      <Label words="Piston" at={[256, 91]} to={[227, 150]} anchor="middle" />
      <Label words="Connector" at={[108, 262]} to={[108, 175]} anchor="middle" />
      <Syringe y={360} millilitres={6} />
      <Arrow from={[466, 360]} to={[404, 360]} />
      <Label words="Push" at={[438, 344]} colour={paint.motion} bold />
      <Label words="The same particles in less space" at={[240, 462]} />
    </G>
  );
}

export function VinegarTitration(): ReactElement {
  return (
    <G>
      <Bench y={494} />
      <Stand
        at={[60, 494]}
        top={60}
        clamps={[
          [221, 150],
          [276, 242],
        ]}
      />
      <Box at={[168, 452, 164, 42]} fill={paint.wall} round={6} />
      <Disc at={[250, 474]} r={9} fill={paint.dark} />
      <Beaker at={[250, 451]} size={[124, 118]} level={66} />
      <Box at={[216, 439, 36, 9]} fill={paint.white} round={4.5} />
      <Shape d="M212 12V262l6 14v34l2 14h2l2-14v-34l6-14V12" fill={paint.glass} />
      <Shape d="M212 50q9 6 18 0V262l-6 14v34l-2 14h-2l-2-14v-34l-6-14z" fill={paint.water} />
      <Shape
        d={times(21)
          .map(mark => `M212 ${36 + mark * 10.5}h${mark % 5 ? 5 : 10}`)
          .join('')}
        width={1}
      />
      <Shape d="M208 284h26v-6h7v20h-7v-6h-26z" fill={paint.motion} />
      <Shape d="M221 342q-8 14 0 14t0-14z" fill={paint.water} colour={paint.measure} width={1} />
      <Disc at={[286, 420]} r={7} fill={paint.white} />
      <Box at={[279, 290, 14, 124]} fill={paint.dark} />
      <SensorCase at={[286, 262]} size={[38, 64]} />
      <Box at={[204, 144, 34, 12]} fill={paint.dark} round={4} />
      <Label words="Burette of|0.100 mol/L NaOH" at={[290, 90]} to={[225, 85]} />
      <Label words="Tap" at={[170, 293]} to={[211, 288]} />
      <Label words="pH sensor" at={[350, 247]} to={[299, 242]} />
      <Label words="Diluted|vinegar" at={[350, 405]} to={[303, 400]} />
      <Label words="Stirring|bar" at={[150, 410]} to={[224, 443]} />
      <Label words="Stirrer" at={[360, 478]} to={[318, 473]} />
    </G>
  );
}

export function HotPackColdPack(): ReactElement {
  return (
    <G>
      <Bench y={460} />
      <Beaker at={[230, 459]} size={[156, 132]} />
      <Cup at={[230, 457]} wall={8} />
      {times(9).map(grain => (
        <Disc key={grain} at={[196 + grain * 8.5, 441 - ((grain * 7) % 12)]} r={2} fill={paint.white} />
      ))}
      <Tube d="M214 420L174 200" fill={paint.glass} width={5} />
      <G transform="rotate(9 240 410)">
        <Tube d="M240 410V150" fill={paint.metal} width={5} />
        <SensorCase at={[240, 112]} size={[44, 92]} />
      </G>
      <Arrow from={[140, 182]} to={[204, 182]} both />
      <Label words="Stir" at={[172, 166]} colour={paint.motion} bold />
      <Shape d="M372 448q26-38 52 0z" fill={paint.white} />
      <Shape d="M352 444h92l-12 15h-68z" fill={paint.cloth} />
      <Label words="Temperature|sensor" at={[350, 100]} to={[305, 95]} />
      <Label words="Stirring rod" at={[124, 245]} to={[181, 240]} />
      <Label words="Foam cup" at={[350, 300]} to={[300, 295]} />
      <Label words="50 mL|of water" at={[110, 378]} to={[190, 373]} />
      <Label words="Beaker" at={[110, 440]} to={[162, 435]} />
      <Label words="Weighed|solid" at={[398, 368]} to={[398, 436]} anchor="middle" />
    </G>
  );
}
