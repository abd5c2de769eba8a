import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import type { ShelfState } from './useShelf';

import { layout } from '../../Theme';

import { Dialog } from '../../Components/Dialog';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Spinner } from '../../Components/Spinner';
import { Txt } from '../../Components/Txt';

const MOST_CAUSES_SHOWN = 50;

/** What is said above the online activities: that they are being updated, that they could not be, and which were refused. */
export function ShelfNotices({
  shelf: { activities, refused, loading, failure, retry },
}: {
  shelf: ShelfState;
}): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const [explaining, setExplaining] = useState(false);
  const listed = activities.length > 0;
  return (
    <>
      {listed && loading && (
        <View style={layout.row}>
          <Spinner />
          <Txt kind="small" tone="muted">
            {t('common.loading')}
          </Txt>
        </View>
      )}
      {listed && failure && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          text={t('library.unavailable')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {refused.length > 0 && (
        <Notice
          tone="caution"
          text={t('library.refused', { count: refused.length })}
          action={{ label: t('library.why'), onPress: () => setExplaining(true) }}
        />
      )}
      {explaining && (
        <Dialog wide title={t('library.refused', { count: refused.length })} onCancel={() => setExplaining(false)}>
          <View>
            {refused.slice(0, MOST_CAUSES_SHOWN).map(({ title, cause }, index) => (
              <Row key={index} title={title} subtitle={phrase(cause)} />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
