import { act, fireEvent, screen } from '@testing-library/react-native';

import { newExperiment, type Experiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import type { FakePorts } from '../fakes/ports';
import { sample } from '../journal/samples';
import { startApp, tap } from '../support/app';

export async function openLab(fields: Partial<Experiment> = {}) {
  const app = await startApp({ size: 'tablet' });
  const lab = { ...newExperiment(newId(), 'Pendulum', new Date()), labActivityId: newId(), ...fields };
  await act(() => app.services.vault.create(lab));
  await tap(/^Pendulum/);
  await screen.findByRole('button', { name: 'Hand in' });
  return { ...app, lab };
}

/** From the journal to a note that is not saved yet. */
export async function typeNote(text: string) {
  await tap('Add note');
  await act(async () => fireEvent.changeText(screen.getByDisplayValue(''), text));
}

/** From the journal to a photo that is not saved yet. */
export async function takePhoto({ camera }: Pick<FakePorts, 'camera'>) {
  camera.inView.photo = sample('located.jpg');
  for (const step of ['Add image', 'Take photo', 'Capture']) await tap(step);
  await screen.findByRole('button', { name: 'Save to journal' });
}
