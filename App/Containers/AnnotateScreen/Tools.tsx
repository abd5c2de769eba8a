import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEager } from '../../Helpers/useEager';
import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import type { Editor } from './useDrafting';

import { layout } from '../../Theme';
import { styles } from './AnnotateScreenStyle';

import { MAX_ANNOTATIONS } from '../../../contracts/mediaLimits';
import type { Ink } from '../../Models/Annotation';
import type { Tool } from '../../Models/Drafting';

import { INKS } from '../../Components/Annotation/DrawMarks';
import { Icon, type IconName } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { PopupMenu } from '../../Components/PopupMenu';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';

export const TOOL_ICONS: Record<Tool, IconName> = {
  move: 'cursor-move',
  pen: 'draw',
  arrow: 'arrow-top-right',
  text: 'format-text',
  scale: 'ruler',
  distance: 'arrow-expand-horizontal',
  angle: 'angle-acute',
};

export function ToolChoice({ editor: { drafting, act } }: { editor: Editor }): ReactElement {
  const { t } = useWords();
  const { isPhone } = useLayout();
  const [chosen, choose] = useEager(drafting.tool, tool => act({ type: 'choose', tool }));
  return (
    <View role="radiogroup" aria-label={t('annotate.tools')} style={styles.tools}>
      {(Object.keys(TOOL_ICONS) as Tool[]).map(tool => (
        <Tappable
          key={tool}
          role="radio"
          aria-label={t(`annotate.tool.${tool}`)}
          aria-checked={tool === chosen}
          onPress={() => choose(tool)}
          style={[styles.tool, tool === chosen && styles.chosenTool]}
        >
          <Icon name={TOOL_ICONS[tool]} />
          {!isPhone && (
            <Txt centred kind="small">
              {t(`annotate.tool.${tool}`)}
            </Txt>
          )}
        </Tappable>
      ))}
    </View>
  );
}

/** How to use the chosen tool, its colour, and undo. */
export function ToolStrip({ editor: { drafting, act, undo, redo } }: { editor: Editor }): ReactElement {
  const { t } = useWords();
  const full = drafting.marks.length >= MAX_ANNOTATIONS;
  const inks = (Object.keys(INKS) as Ink[]).map(ink => ({
    label: t(`annotate.ink.${ink}`),
    selected: ink === drafting.ink,
    onSelect: (): void => act({ type: 'choose', ink }),
  }));
  return (
    <View style={styles.strip}>
      <Txt kind="small" tone={full ? 'danger' : 'muted'} style={layout.fill}>
        {full ? t('annotate.full', { limit: MAX_ANNOTATIONS }) : t(`annotate.hint.${drafting.tool}`)}
      </Txt>
      <PopupMenu label={t('annotate.colour')} items={inks}>
        <View style={[styles.swatch, { backgroundColor: INKS[drafting.ink].colour }]} />
      </PopupMenu>
      <IconButton icon="undo" label={t('common.undo')} disabled={!undo} onPress={() => undo?.()} />
      <IconButton icon="redo" label={t('common.redo')} disabled={!redo} onPress={() => redo?.()} />
    </View>
  );
}
