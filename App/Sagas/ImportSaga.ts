import { call, put, race, select, take, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { CloudFile } from '../../contracts/api';
import { obstacleOf } from '../Models/DataImport';
import type { Experiment } from '../Models/Experiment';
import { mainRouteOf } from '../Models/Route';
import type { DocumentFile, ReadableFile } from '../Platform/Documents/DocumentsPort';
import { fileOf } from '../Services/Files/ByteStream';
import type { Opened, OpenedTable } from '../Services/Files/Files';
import type { Services } from '../Services/Services';
import { cloudActions } from '../Stores/Cloud/Slice';
import { importActions } from '../Stores/Import/Slice';
import { libraryActions } from '../Stores/Library/Slice';
import type { RootState } from '../Stores/Reducers';
import { uiActions } from '../Stores/Ui/Slice';
import { channelOf } from './Events';
import { fileStage } from './FileStages';
import { guarded } from './Guard';
import { withProgress } from './Progress';

type Source = ReadableFile | CloudFile;

/** Shows the table by the current choices, and stores it if the user confirms. */
function* previewAndStore(table: OpenedTable): SagaGenerator<Experiment> {
  const choices = yield* select((state: RootState) => state.import.choices);
  const reading = yield* withProgress(control => table.interpret(choices, control), importActions.progressed);
  yield* put(importActions.previewed(reading.preview));
  for (;;) {
    const { payload } = yield* take(importActions.confirmed);
    if (obstacleOf(reading.preview, choices)) continue;
    return yield* fileStage(importActions, 'saving', control => reading.store(payload, control));
  }
}

function* bringIn(services: Services, source: Source): SagaGenerator<Exclude<Opened, OpenedTable>> {
  const file =
    'read' in source
      ? source
      : fileOf(
          source.name,
          yield* fileStage(importActions, 'downloading', control => services.api.downloadFile(source.id, control)),
        );
  const opened = yield* fileStage(importActions, 'reading', control => services.files.open(file, control));
  if (opened.kind !== 'table') return opened;
  for (;;) {
    const { experiment } = yield* race({
      experiment: call(previewAndStore, opened),
      corrected: take(importActions.chose),
    });
    if (experiment) return { kind: 'experiment', experiment };
  }
}

/** Opens a file on the Import screen, in place of any other. */
function* open(services: Services, source: Source): SagaGenerator<void> {
  yield* put(importActions.began(source.name));
  yield* put(uiActions.moved({ how: 'open', to: { name: 'Import' } }));
  const { opened } = yield* race({
    opened: call(bringIn, services, source),
    cancelled: take([importActions.ended.type, importActions.began.type]),
  });
  if (!opened) return;
  if (opened.kind === 'activity') {
    yield* put(uiActions.moved({ how: 'restart', to: { name: 'Library', params: { tab: 'mine' } } }));
    yield* put(libraryActions.received(opened.activity));
  } else {
    const { id: experimentId, title } = opened.experiment;
    if ('version' in source) yield* put(cloudActions.matched({ experimentId, copy: source }));
    yield* put(
      uiActions.moved({ how: 'restart', to: { name: mainRouteOf(opened.experiment), params: { experimentId } } }),
    );
    yield* put(uiActions.toasted({ tone: 'success', phrase: { key: 'import.opened', values: { title } } }));
  }
  yield* put(importActions.ended());
}

function* pickAndOpen(services: Services): SagaGenerator<void> {
  const file = yield* call(() => services.ports.documents.pick());
  if (file) yield* open(services, file);
}

export function* importSaga(services: Services): SagaGenerator<void> {
  const drops = channelOf<DocumentFile>(listener => services.ports.documents.onDrop(listener));
  yield* takeEvery(drops, file => guarded(open)(services, file));
  yield* takeEvery(importActions.pickRequested, () => guarded(pickAndOpen)(services));
  yield* takeLatest(cloudActions.openRequested, ({ payload }) => guarded(open)(services, payload));
}
