import { eventChannel } from 'redux-saga';
import { all, call, put, type SagaGenerator, select, takeEvery, takeLatest, takeLeading } from 'typed-redux-saga';

import type { User } from '../Models/Account';
import { type Phrase, phraseOf } from '../Models/Fault';
import type { Api } from '../Services/Api';
import type { Services } from '../Services/Services';
import { accountActions, type AccountJob } from '../Stores/Account/Slice';
import type { RootState } from '../Stores/Reducers';
import { uiActions } from '../Stores/Ui/Slice';

import { guarded } from './Guard';

type Actions = typeof accountActions;
type PayloadOf<Name extends keyof Actions> = ReturnType<Actions[Name]>['payload'];
type Worker<Payload> = (api: Api, payload: Payload) => SagaGenerator<void>;

/** Runs a worker with its progress and its failure kept for the form that asked. */
function asJob<Payload>(
  job: AccountJob,
  api: Api,
  worker: Worker<Payload>,
): (action: { type: string; payload: Payload }) => SagaGenerator<void> {
  return function* ({ payload }) {
    let error: Phrase | null = null;
    yield* put(accountActions.jobChanged({ job, busy: true, error }));
    try {
      yield* worker(api, payload);
    } catch (cause) {
      error = phraseOf(cause);
    }
    yield* put(accountActions.jobChanged({ job, busy: false, error }));
  };
}

function* point(api: Api, chosenAddress: string | null): SagaGenerator<void> {
  const user = yield* call(api.pointAt, chosenAddress);
  yield* put(accountActions.pointed({ chosenAddress, serverAddress: api.address(), user }));
}

function* chooseServer(api: Api, address: string | null): SagaGenerator<void> {
  // Asked first, so that a mistyped address does not cost the user their sign-in.
  if (address !== null) yield* call(api.describeServer, address);
  yield* point(api, address);
}

function* describe(api: Api): SagaGenerator<void> {
  yield* put(accountActions.described(yield* call(() => api.describeServer())));
}

function* welcome(user: User): SagaGenerator<void> {
  yield* put(accountActions.signedIn(user));
  yield* put(
    uiActions.toasted({ tone: 'success', phrase: { key: 'account.signedIn', values: { email: user.email } } }),
  );
}

function* signIn(api: Api, login: PayloadOf<'signInRequested'>): SagaGenerator<void> {
  yield* welcome(yield* call(api.signIn, login));
}

function* requestCode(api: Api, { task, ...request }: PayloadOf<'codeRequested'>): SagaGenerator<void> {
  yield* call(api.requestCode, task, request);
  yield* put(accountActions.codeSent(request.email));
}

function* verify(api: Api, verification: PayloadOf<'verificationRequested'>): SagaGenerator<void> {
  yield* welcome(yield* call(api.verify, verification));
}

function* leave(key: string): SagaGenerator<void> {
  yield* put(accountActions.signedOut());
  yield* put(uiActions.toasted({ tone: 'info', phrase: { key } }));
}

function* signOut({ api, session }: Services): SagaGenerator<void> {
  // Afterwards nobody here could close it.
  if ((yield* select((state: RootState) => state.session.current))?.role === 'host') yield* guarded(session.end)();
  yield* call(api.signOut);
  yield* leave('account.signedOut');
}

function* deleteAccount(api: Api, { password }: PayloadOf<'deletionRequested'>): SagaGenerator<void> {
  yield* call(api.deleteAccount, password);
  yield* leave('account.deleted');
}

/** Sign-in opens over whatever the user is doing, so Back returns to it, and a run goes on. */
function* askToSignIn(): SagaGenerator<void> {
  yield* leave('serverErrors.signedOut');
  yield* put(uiActions.moved({ how: 'open', to: { name: 'SignIn' } }));
}

function* loadStorage(api: Api): SagaGenerator<void> {
  const { profile, uploads } = yield* all({ profile: call(api.profile), uploads: call(api.listMedia) });
  yield* put(
    accountActions.storageLoaded({ usedBytes: profile.usedBytes, allowedBytes: profile.allowedBytes, uploads }),
  );
}

function* deleteUpload(api: Api, id: string): SagaGenerator<void> {
  yield* call(api.deleteMedia, id);
  yield* loadStorage(api);
}

export function* accountSaga(services: Services): SagaGenerator<void> {
  const { api } = services;
  const refusals = eventChannel<true>(emit => api.onSignedOut(() => emit(true)));
  yield* takeEvery(refusals, askToSignIn);
  yield* takeLeading(accountActions.serverChosen, asJob('server', api, chooseServer));
  yield* takeLatest(accountActions.descriptionRequested, asJob('describe', api, describe));
  yield* takeLeading(accountActions.signInRequested, asJob('signIn', api, signIn));
  yield* takeLeading(accountActions.codeRequested, asJob('code', api, requestCode));
  yield* takeLeading(accountActions.verificationRequested, asJob('verify', api, verify));
  yield* takeLatest(accountActions.storageRequested, asJob('storage', api, loadStorage));
  yield* takeEvery(accountActions.uploadDeletionRequested, asJob('storage', api, deleteUpload));
  yield* takeLeading(accountActions.deletionRequested, asJob('deletion', api, deleteAccount));
  yield* takeLeading(accountActions.signOutRequested, guarded(signOut), services);
  yield* guarded(point)(api, yield* select((state: RootState) => state.account.chosenAddress));
}
