import { useRef, useState, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';

import { RichText } from './RichText';
import { TileScroll } from './TileScroll';

interface Props {
  markdown: string;
  stacked?: boolean;
  large?: boolean;
}

const SCALES = [1, 17 / 18, 16 / 18, 15 / 18];

/** Text that is a little too long for its tile is set smaller. Past that, it scrolls. */
export default function TextBody({ markdown, stacked, large }: Props): ReactElement {
  const [step, setStep] = useState(0);
  const measured = useRef({ area: 0, room: 0, content: 0 });

  function tighten(): void {
    const { room, content } = measured.current;
    if (room > 0 && content > room + 1) setStep(Math.min(step + 1, SCALES.length - 1));
  }

  function onRoom({ width, height }: LayoutRectangle): void {
    const grew = width * height > measured.current.area;
    measured.current = { ...measured.current, area: width * height, room: height };
    if (grew && step > 0) setStep(0);
    else tighten();
  }

  function onContentHeight(content: number): void {
    measured.current.content = content;
    tighten();
  }

  return (
    <TileScroll stacked={stacked} onRoom={onRoom} onContentHeight={onContentHeight}>
      <RichText markdown={markdown} large={large} scale={SCALES[step]} />
    </TileScroll>
  );
}
