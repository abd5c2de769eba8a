import type { ReactElement } from 'react';

import { G } from 'react-native-svg';
import { Bench, FlatPhone, Floor, Head, Phone, SensorCase, Stand } from './Apparatus';
import { Arrow, Box, Disc, Label, paint, Shape, Span, Tube } from './Strokes';

export function Pendulum(): ReactElement {
  return (
    <G>
      <Bench y={440} />
      <Stand at={[56, 440]} top={24} clamps={[[120, 52]]} />
      <Stand at={[424, 440]} top={24} clamps={[[360, 52]]} />
      <Tube d="M30 424v-8H6v54h24v-10M450 424v-8h24v54h-24v-10" fill={paint.motion} width={4} />
      <Shape d="M138 59H342" colour={paint.faint} width={1} dashed />
      <Shape d="M120 58L210 290M360 58L270 290" />
      <Box at={[206, 288, 68, 100]} fill={paint.glass} round={5} />
      <Shape d="M207 297h66" colour={paint.motion} />
      <Phone at={[240, 344]} />
      <Span from={[240, 60]} to={[240, 344]} words="Length|L" at={[282, 104]} />
      <Shape d="M150 439q-10-14 0-26q90-14 180 0q10 12 0 26z" fill={paint.cloth} />
      <Label words="String" at={[130, 205]} to={[175, 200]} />
      <Label words="Phone in|a zip bag" at={[320, 330]} to={[268, 325]} />
      <Label words="Cushion" at={[240, 496]} to={[240, 426]} anchor="middle" />
      <Label words="G-clamp" at={[60, 496]} to={[26, 471]} />
    </G>
  );
}

export function LiftRide(): ReactElement {
  return (
    <G>
      <Shape d="M96 12V508M384 12V508M40 60h56M40 280h56M40 500h56" colour={paint.faint} width={3} />
      <Shape d="M234 12V84M246 12V84" width={2.5} />
      <Box at={[216, 80, 48, 16]} fill={paint.dark} />
      <Box at={[110, 96, 260, 356]} fill={paint.metal} round={6} />
      <Box at={[122, 108, 236, 330]} fill={paint.white} />
      <Tube d="M176 300V422" fill={paint.dark} width={26} />
      <Shape d="M161 437v-14h28q20 4 20 14z" fill={paint.white} />
      <Head at={[179, 168]} />
      <Tube d="M176 218V292" fill={paint.cloth} width={42} />
      <Tube d="M175 262l5 50" fill={paint.skin} width={12} />
      <Tube d="M176 218l-1 44" fill={paint.cloth} width={17} />
      <FlatPhone at={[292, 438]} />
      <Arrow from={[292, 422]} to={[292, 340]} colour={paint.measure} />
      <Label words="z-axis" at={[292, 330]} colour={paint.measure} bold />
      <Label words="Phone, face up" at={[292, 490]} to={[292, 434]} anchor="middle" />
      <Label words="Cables" at={[290, 54]} to={[246, 49]} />
      <Arrow from={[432, 250]} to={[432, 150]} />
      <Label words="Run 1" at={[432, 138]} colour={paint.motion} bold />
      <Arrow from={[432, 296]} to={[432, 396]} />
      <Label words="Run 2" at={[432, 420]} colour={paint.motion} bold />
    </G>
  );
}

export function BouncingBall(): ReactElement {
  return (
    <G>
      <Box at={[12, 30, 20, 390]} fill={paint.wall} round={0} />
      <Box at={[12, 82, 20, 8]} fill={paint.yellow} round={0} />
      <Floor y={420} />
      <Shape d="M34 86H134" colour={paint.faint} width={1} dashed />
      <Span from={[48, 88]} to={[48, 418]} words="1.50 m" at={[82, 260]} />
      <Shape d="M122 92Q128 190 134 418Q192-70 250 418Q299 58 348 418" colour={paint.motion} dashed />
      <Disc at={[122, 72]} r={14} fill={paint.yellow} />
      <Disc at={[192, 168]} r={14} fill={paint.white} />
      <Span from={[192, 184]} to={[192, 418]} words="h" at={[205, 310]} />
      {[134, 250, 348].map(x => (
        <Shape key={x} d={`M${x - 12} 412l-9-7M${x + 12} 412l9-7M${x - 9} 402l-5-10M${x + 9} 402l5-10`} />
      ))}
      <Shape d="M134 434v26M250 434v26" colour={paint.faint} width={1} />
      <Span from={[134, 450]} to={[250, 450]} words="Time t between|two landings" at={[192, 480]} />
      <FlatPhone at={[428, 420]} />
      <Label words="Let go from rest" at={[176, 60]} to={[130, 68]} />
      <Label words="Top of the first bounce" at={[250, 146]} to={[200, 163]} />
      <Label words="Phone" at={[428, 360]} to={[428, 411]} anchor="middle" />
    </G>
  );
}

const SPRING = 'h6l4-11 7 22 7-22 7 22 7-22 7 22 4-11h4m0-12v24';

export function SoftLanding(): ReactElement {
  return (
    <G>
      <Bench y={280} />
      <Box at={[410, 252, 40, 28]} fill={paint.card} />
      <G transform="rotate(-4 24 280)">
        <Box at={[24, 268, 440, 11]} fill={paint.metal} />
        <Shape d="M30 268v-78h12v66h40v12z" fill={paint.dark} />
        <SensorCase at={[76, 232]} size={[68, 44]} />
        <Shape d={`M110 236${SPRING}`} />
        <Box at={[330, 222, 104, 32]} fill={paint.cloth} round={6} />
        <Disc at={[354, 256]} r={11} fill={paint.dark} />
        <Disc at={[410, 256]} r={11} fill={paint.dark} />
        <Arrow from={[318, 238]} to={[254, 238]} />
        <Shape d="M163 216v-40M330 216v-40" colour={paint.faint} width={1} />
        <Span from={[163, 186]} to={[330, 186]} words="50 cm" at={[246, 176]} />
      </G>
      <Label words="Force sensor|on a bracket" at={[82, 100]} to={[82, 210]} anchor="middle" />
      <Label words="Cart" at={[380, 119]} to={[380, 208]} anchor="middle" />
      <Label words="2 cm block" at={[424, 330]} to={[424, 268]} anchor="middle" />
      <Label words="Track" at={[240, 330]} to={[240, 259]} anchor="middle" />
      <Box at={[12, 362, 456, 130]} fill={paint.wall} round={8} />
      {[64, 216, 364].map(x => (
        <Box key={x} at={[x - 14, 392, 14, 44]} fill={paint.sensor} />
      ))}
      <Shape d={`M64 414${SPRING}`} />
      <Shape d="M216 402h18a12 12 0 0 1 0 24h-18z" fill={paint.dark} />
      <Shape d="M364 398q24 4 44 16q-20 12-44 16z" fill={paint.card} />
      <Label words="1  Spring" at={[84, 470]} />
      <Label words="2  Rubber" at={[228, 470]} />
      <Label words="3  Clay" at={[380, 470]} />
    </G>
  );
}
