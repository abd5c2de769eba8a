import { call, put, type SagaGenerator, select, takeEvery, takeLeading } from 'typed-redux-saga';

import { MAX_MARKERS, MAX_NAME_LENGTH } from '../../contracts/limits';
import { translator } from '../Localization';
import { namesIn } from '../Localization/Names';
import { phraseOf } from '../Models/Fault';
import { newId } from '../Models/Id';
import type { LiveSession } from '../Models/Session';
import type { Services } from '../Services/Services';
import type { SessionEvent } from '../Services/Session/Session';
import { accountActions } from '../Stores/Account/Slice';
import { sessionActions } from '../Stores/Session/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { selectIsOnShow } from '../Stores/Recording/Selectors';
import { workspaceActions } from '../Stores/Workspace/Slice';

import { channelOf } from './Events';
import { guarded } from './Guard';
import { editRun } from './Workspace/RunEdits';

/** Gives nothing if the request was refused, which its screen then shows. */
function* request<Result>(work: () => Promise<Result>): SagaGenerator<Result | undefined> {
  yield* put(sessionActions.requestBegan());
  try {
    const result = (yield* call(work)) as Result;
    yield* put(sessionActions.requestEnded(null));
    return result;
  } catch (error) {
    yield* put(sessionActions.requestEnded(phraseOf(error)));
    return undefined;
  }
}

function* join(
  { session }: Services,
  { payload }: ReturnType<typeof sessionActions.joinRequested>,
): SagaGenerator<void> {
  const title = translator.t('session.title', { code: payload.code });
  const experimentId = yield* request(() => session.join({ ...payload, title }));
  if (experimentId)
    yield* put(uiActions.moved({ how: 'restart', to: { name: 'LiveCollection', params: { experimentId } } }));
}

/** The experiment's live screen says why in a dialog. Anywhere else it is a toast. */
function* announceEnd({ api }: Services, { role, ending, experimentId }: LiveSession): SagaGenerator<void> {
  const isOwnDoing = role === 'host' && (ending === 'closed' || ending === 'left');
  const isOnShow = yield* select(selectIsOnShow, experimentId);
  if (isOwnDoing || (role === 'host' && !isOnShow)) yield* put(sessionActions.endingSeen());
  if (isOwnDoing || !isOnShow)
    yield* put(uiActions.toasted({ tone: 'info', phrase: { key: `session.ended.${ending}` } }));
  // If it is the sign-in that has ended, this request's 401 opens Sign in.
  if (role === 'host' && ending === 'unauthorized' && api.token())
    yield* call(() => api.profile().catch(() => undefined));
}

function* markBreak(services: Services, runId: string, seconds: number): SagaGenerator<void> {
  yield* editRun(services, runId, run => {
    const label = translator.t('session.missed', { run: namesIn(translator.t).run(run) }).slice(0, MAX_NAME_LENGTH);
    return { markers: [...run.markers, { id: newId(), seconds, label }].slice(0, MAX_MARKERS) };
  });
}

function* hear(services: Services, event: SessionEvent): SagaGenerator<void> {
  if (event.type === 'changed') {
    yield* put(sessionActions.changed(event.session));
    if (event.session.ending) yield* announceEnd(services, event.session);
  } else if (event.type === 'skipped') {
    yield* put(uiActions.toasted({ tone: 'info', phrase: { key: 'session.skipped' } }));
  } else if (event.type === 'brokeOff') {
    yield* guarded(markBreak)(services, event.runId, event.seconds);
  } else {
    yield* put(workspaceActions.seriesEdited());
  }
}

export function* sessionSaga(services: Services): SagaGenerator<void> {
  const { session } = services;
  yield* takeEvery(channelOf<SessionEvent>(session.listen), hear, services);
  yield* takeLeading(sessionActions.hostRequested, ({ payload }) => request(() => session.host(payload.experimentId)));
  yield* takeLeading(sessionActions.joinRequested, join, services);
  yield* takeLeading(sessionActions.endRequested, () => request(session.end));
  yield* takeEvery(sessionActions.lockRequested, ({ payload }) => session.command({ type: 'lock', locked: payload }));
  yield* takeEvery(sessionActions.removalRequested, ({ payload }) => session.command({ type: 'remove', ...payload }));
  yield* takeEvery(sessionActions.repairRequested, guarded(session.repair));
  yield* takeEvery(accountActions.pointed, guarded(session.resume));
}
