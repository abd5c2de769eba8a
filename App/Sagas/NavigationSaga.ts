import { takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { uiActions, type Move } from '../Stores/Ui/Slice';
import { guarded } from './Guard';

export function* navigationSaga(move: (move: Move) => void): SagaGenerator<void> {
  yield* takeEvery(
    uiActions.moved,
    guarded(({ payload }: ReturnType<typeof uiActions.moved>) => move(payload)),
  );
}
