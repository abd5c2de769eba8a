import type { PayloadAction } from '@reduxjs/toolkit';
import { call, put, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { Fault, phraseOf } from '../Models/Fault';
import type { Services } from '../Services/Services';
import { pickerActions, type PickerStep } from '../Stores/Picker/Slice';
import { guarded } from './Guard';

type GalleryRequest = ReturnType<typeof pickerActions.galleryRequested>['payload'];

function* openCamera({ ports }: Services): SagaGenerator<PickerStep> {
  const answer = yield* call(() => ports.permissions.request('camera'));
  if (answer === 'unavailable') throw new Fault('media.noCamera');
  return answer === 'granted' ? { name: 'camera' } : { name: 'denied', permission: 'camera' };
}

function* takePhoto({ ports, media }: Services): SagaGenerator<PickerStep> {
  return { name: 'picked', item: yield* call(async () => media.addPicked(await ports.camera.capture())) };
}

function* openGallery({ ports, media }: Services, { owner, filter }: GalleryRequest): SagaGenerator<PickerStep> {
  const answer = yield* call(() => ports.permissions.request('photos'));
  if (answer === 'denied') return { name: 'denied', permission: 'photos' };
  const picked = yield* call(() => ports.gallery.pick(filter));
  if (!picked) return { name: 'idle' };
  yield* put(pickerActions.stepped({ owner, step: { name: 'copying' } }));
  return { name: 'picked', item: yield* call(() => media.addPicked(picked)) };
}

export function* pickerSaga(services: Services): SagaGenerator<void> {
  function stepping<Request extends { owner: string }>(
    work: (services: Services, request: Request) => SagaGenerator<PickerStep>,
  ): (action: PayloadAction<Request>) => SagaGenerator<void> {
    return function* ({ payload }) {
      const { owner } = payload;
      try {
        yield* put(pickerActions.stepped({ owner, step: yield* work(services, payload) }));
      } catch (error) {
        yield* put(pickerActions.stepped({ owner, step: { name: 'failed', failure: phraseOf(error) } }));
      }
    };
  }

  yield* takeLatest(pickerActions.cameraRequested, stepping(openCamera));
  yield* takeLatest(pickerActions.shutterPressed, stepping(takePhoto));
  yield* takeLatest(pickerActions.galleryRequested, stepping(openGallery));
  yield* takeLatest(
    pickerActions.settingsRequested,
    guarded(() => services.ports.permissions.openSettings()),
  );
}
