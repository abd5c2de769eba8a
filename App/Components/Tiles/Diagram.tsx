import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';

import { DIAGRAM_SHEET, DIAGRAMS } from '../../Assets/Diagrams';

import { Direction } from '../Direction';
import { StateMessage } from '../StateMessage';

/** The default export, because the drawings load only when a page shows one. */
export default function Diagram({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useWords();
  const Drawing = DIAGRAMS.get(name);
  if (!Drawing) return <StateMessage icon="image-off-outline" text={t('tiles.unknownDiagram')} />;
  return (
    <Direction accessible role="img" aria-label={label} mirrored={false} style={layout.fill}>
      <Svg viewBox={DIAGRAM_SHEET} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Drawing />
      </Svg>
    </Direction>
  );
}
