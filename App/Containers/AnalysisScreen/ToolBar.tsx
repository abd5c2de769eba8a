import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEager } from '../../Helpers/useEager';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';

import { layout, palette, size } from '../../Theme';
import { styles } from './AnalysisScreenStyle';

import { FIT_TYPES } from '../../Models/FitResult';
import { FORM_TEXTS } from '../../Signal/Fits/Findings';
import { obstacleTo } from '../../Signal/Fits/Rules';
import type { Analysis } from './useAnalysis';

import { Icon, type IconName } from '../../Components/Icon';
import { type MenuItem, PopupMenu } from '../../Components/PopupMenu';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';

interface ToolProps {
  icon: IconName;
  label: string;
  /** Set it, true or false, for a tool that stays on. */
  on?: boolean;
}

function ToolFace({ icon, label, on }: ToolProps): ReactElement {
  return (
    <View style={[styles.tool, on && styles.toolOn]}>
      <Icon name={icon} size={size.inlineIcon} colour={on ? palette.ink : palette.deepAccent} />
      <Txt centred kind="small" inBar>
        {label}
      </Txt>
    </View>
  );
}

function Tool({ onPress, ...face }: ToolProps & { onPress: () => void }): ReactElement {
  const [on, turn] = useEager(face.on, () => onPress());
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={face.label}
      aria-checked={on}
      onPress={on === undefined ? onPress : () => turn(!on)}
      style={styles.toolSlot}
    >
      <ToolFace {...face} on={on} />
    </Tappable>
  );
}

function useFitItems({ fit, range, statistics: { result } }: Analysis): MenuItem[] {
  const { t } = useWords();
  const phrase = usePhrase();
  const items = FIT_TYPES.map((type): MenuItem => {
    const obstacle =
      result && obstacleTo(type, { count: result.count, xMin: result.xMin ?? NaN, yMin: result.min ?? NaN });
    return {
      label: t(`fit.type.${type}`),
      hint: obstacle ? phrase(obstacle) : `y = ${FORM_TEXTS[type]}`,
      disabled: !!obstacle,
      selected: type === fit.type,
      onSelect: () => fit.apply(type, range),
    };
  });
  return fit.type ? [{ label: t('fit.none'), onSelect: fit.remove }, ...items] : items;
}

export function ToolBar({ analysis, onSnapshot }: { analysis: Analysis; onSnapshot: () => void }): ReactElement {
  const { t } = useWords();
  const { fit, cursor, secondGraph, showSecondGraph } = analysis;
  const hasCursor = cursor.cursors.length > 0;
  const hasSpectrum = secondGraph === 'spectrum';
  return (
    <View style={[styles.toolBar, layout.ruled]}>
      <View style={styles.toolSlot}>
        <PopupMenu label={t('fit.tool')} items={useFitItems(analysis)} triggerStyle={styles.toolSlot}>
          <ToolFace icon="chart-bell-curve-cumulative" label={t('fit.tool')} on={fit.type !== undefined} />
        </PopupMenu>
      </View>
      <Tool
        icon="crosshairs"
        label={t('cursor.title')}
        on={hasCursor}
        onPress={() => cursor.setCount(hasCursor ? 0 : 1)}
      />
      <Tool
        icon="waveform"
        label={t('spectrum.title')}
        on={hasSpectrum}
        onPress={() => showSecondGraph(hasSpectrum ? null : 'spectrum')}
      />
      <Tool icon="camera-outline" label={t('analysis.snapshot')} onPress={onSnapshot} />
    </View>
  );
}
