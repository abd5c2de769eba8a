import { useCallback, useState, type ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';
import { useServices } from '../Root/ServicesContext';
import { useWhileInFront } from '../Shared/useWhileInFront';
import { useDrafting } from './useDrafting';
import { useMarkLabel } from './useMarkLabel';

import { layout } from '../../Theme';
import { styles } from './AnnotateScreenStyle';

import { finishedPicture } from '../../Components/Annotation/FinishedPicture';
import { letteringFor } from '../../Components/Displays/Canvas/Lettering';
import { phraseOf } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import type { MediaItem } from '../../Models/MediaItem';
import type { RouteParams } from '../../Models/Route';
import { journalActions } from '../../Stores/Journal/Slice';
import { uiActions } from '../../Stores/Ui/Slice';

import { AnnotationCanvas } from '../../Components/Annotation/AnnotationCanvas';
import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Txt } from '../../Components/Txt';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { Screen } from '../Shared/Screen';
import { MarkDialog } from './MarkDialog';
import { MarkList } from './MarkList';
import { ToolChoice, ToolStrip } from './Tools';

type Props = RouteParams['Annotate'] & { original: MediaItem; uri: string };

export function Annotator({ experimentId, entryId, original, uri }: Props): ReactElement {
  const { t, language } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { ports } = useServices();
  const { wide, short } = useLayout();
  const [annotatorId] = useState(newId);
  const progress = useAppSelector(state => state.journal.annotators[annotatorId] ?? 'open');
  const editor = useDrafting(original.annotations);
  const { marks, asking } = editor.drafting;
  const labelOf = useMarkLabel(marks);
  const [listing, setListing] = useState(false);

  useWhileInFront(
    useCallback(() => {
      if (progress === 'saved' && routes.isFocused()) routes.goBack();
    }, [progress, routes]),
  );

  async function save(): Promise<void> {
    dispatch(journalActions.annotatorProgressed({ annotatorId, progress: 'saving' }));
    try {
      const lettering = letteringFor(ports.fonts, language);
      const finished =
        marks.length > 0
          ? await finishedPicture(uri, marks, { image: original, labelOf }, lettering, ports.mediaFiles)
          : null;
      dispatch(
        journalActions.imageAnnotated({ annotatorId, experimentId, entryId, original, annotations: marks, finished }),
      );
    } catch (error) {
      dispatch(journalActions.annotatorProgressed({ annotatorId, progress: 'open' }));
      dispatch(uiActions.toasted({ tone: 'error', phrase: phraseOf(error) }));
    }
  }

  const saveButton = { label: t('annotate.save'), busy: progress !== 'open', onPress: (): void => void save() };
  const footer = (
    <View style={layout.wrappingRow}>
      <Button
        kind="secondary"
        icon="format-list-bulleted"
        label={t('annotate.marks')}
        onPress={() => setListing(true)}
      />
      <Button {...saveButton} style={styles.save} />
    </View>
  );

  return (
    <Screen body="fill" footer={!wide && !short && footer}>
      <View style={styles.beside}>
        <View style={layout.fill}>
          {!short && <ToolChoice editor={editor} />}
          <AnnotationCanvas
            uri={uri}
            image={original}
            drafting={editor.drafting}
            act={editor.act}
            labelOf={labelOf}
            ports={ports}
          />
          {!short && <ToolStrip editor={editor} />}
        </View>
        {short && (
          <ScrollView style={styles.toolColumn} contentContainerStyle={styles.toolColumnContent}>
            <ToolChoice editor={editor} />
            <ToolStrip editor={editor} />
            <View style={styles.toolColumnFoot}>{footer}</View>
          </ScrollView>
        )}
        {wide && !short && (
          <View style={styles.side}>
            <Txt role="heading" aria-level={2} kind="strong">
              {t('annotate.marks')}
            </Txt>
            <ScrollView>
              <MarkList editor={editor} />
            </ScrollView>
            {Platform.OS === 'web' && (
              <Txt kind="small" tone="muted">
                {t('annotate.keys')}
              </Txt>
            )}
            <Button {...saveButton} />
          </View>
        )}
      </View>
      {asking && <MarkDialog asked={asking.mark} act={editor.act} />}
      {listing && !asking && (
        <Dialog title={t('annotate.marks')} onCancel={() => setListing(false)}>
          <MarkList editor={editor} />
        </Dialog>
      )}
      <LeaveGuard unsaved={progress !== 'saved' && (!entryId || marks !== original.annotations)} />
    </Screen>
  );
}
