import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import type { Editor } from './useDrafting';
import { useMarkLabel } from './useMarkLabel';

import { scaleBarIn } from '../../Models/Annotation';

import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';
import { TOOL_ICONS } from './Tools';

export function MarkList({
  editor: {
    drafting: { marks },
    act,
  },
}: {
  editor: Editor;
}): ReactElement {
  const { t } = useWords();
  const labelOf = useMarkLabel(marks);
  if (marks.length === 0) return <Txt tone="muted">{t('annotate.noMarks')}</Txt>;

  return (
    <View aria-live="polite">
      {marks.some(mark => mark.kind === 'distance') && !scaleBarIn(marks) && <Notice text={t('annotate.needsScale')} />}
      {marks.map((mark, index) => {
        const kind = t(`annotate.tool.${mark.kind}`);
        const name = labelOf(mark) || kind;
        const controls = (
          <>
            {(mark.kind === 'text' || mark.kind === 'scale') && (
              <IconButton
                small
                icon="pencil-outline"
                label={t('annotate.edit', { name })}
                onPress={() => act({ type: 'ask', index })}
              />
            )}
            <IconButton
              small
              icon="delete-outline"
              label={t('annotate.remove', { name })}
              onPress={() => act({ type: 'remove', index })}
            />
          </>
        );
        return (
          <Row
            key={index}
            icon={TOOL_ICONS[mark.kind]}
            title={name}
            subtitle={name === kind ? undefined : kind}
            trailing={controls}
          />
        );
      })}
    </View>
  );
}
