import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useMirrored } from '../../../Helpers/useMirrored';
import { useWords } from '../../../Helpers/useWords';
import type { PageEditing } from './usePageEditing';

import { layout, space } from '../../../Theme';
import { styles } from './PageEditorStyle';

import { MAX_PAGES } from '../../../../contracts/limits';
import { afterPaint } from '../../../Helpers/AfterPaint';
import { inserted, newPage } from '../../../Models/Page';

import { Button } from '../../../Components/Button';
import { Tappable } from '../../../Components/Tappable';
import { PageMiniature } from '../../../Components/Tiles/PageMiniature';

const THUMB_WIDTH = 72;

export function PageStrip({ editing: { pages, pageIndex, turnTo, setPages } }: { editing: PageEditing }): ReactElement {
  const { t } = useWords();
  const mirrored = useMirrored();
  const scroller = useRef<ScrollView>(null);

  // Platforms disagree on where offsets start in a mirrored row, so there it is left to the user.
  useEffect(() => {
    const x = Math.max(0, pageIndex - 1) * (THUMB_WIDTH + space.s);
    return mirrored ? undefined : afterPaint(() => scroller.current?.scrollTo({ x }));
  }, [mirrored, pageIndex]);

  return (
    <View style={[layout.row, layout.fill]}>
      <ScrollView ref={scroller} horizontal style={styles.thumbs}>
        <View role="tablist" style={layout.row}>
          {pages.map((page, index) => (
            <Tappable
              key={page.id}
              role="tab"
              aria-label={t('builder.page', { number: index + 1 })}
              aria-selected={index === pageIndex}
              onPress={() => turnTo(index)}
            >
              <PageMiniature tiles={page.tiles} width={THUMB_WIDTH} chosen={index === pageIndex} />
            </Tappable>
          ))}
        </View>
      </ScrollView>
      <Button
        kind="plain"
        icon="plus"
        label={t('builder.addPage')}
        disabled={pages.length >= MAX_PAGES}
        onPress={() => setPages(inserted(pages, pageIndex + 1, newPage([], pages[0].experimentId)))}
      />
    </View>
  );
}
