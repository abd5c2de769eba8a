import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MenuProvider } from 'react-native-popup-menu';
import { END } from 'redux-saga';

import { KymoApp } from '../../App/App';
import { launch, type Kymo } from '../../App/Launch';
import type { Ports } from '../../App/Platform/Ports';
import { fakeDevice } from '../fakes/device';
import { fakePorts } from '../fakes/ports';
import { SIZES, type SizeName } from './sizes';

const running: Kymo[] = [];

afterEach(() => {
  for (const kymo of running.splice(0)) {
    kymo.store.dispatch(END);
    kymo.queries.clear();
  }
});

/** Starts the native app on fake ports, and waits for Home. Pass the same ports again to relaunch. */
export async function startApp<Given extends Partial<Ports>>({
  size = 'phone',
  ports: given,
}: { size?: SizeName; ports?: Given } = {}) {
  const metrics = { ...SIZES[size], scale: 1, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
  const ports = { ...fakePorts(), device: fakeDevice(SIZES[size]), ...given };
  const kymo = launch(ports);
  running.push(kymo);
  render(<KymoApp kymo={kymo} />);
  await screen.findByText('Kymo');
  return { ...kymo, ports };
}

/** Jest has no layout engine, so this tells every view that waits for its size that it fills the window. */
export function layOut(root = screen.UNSAFE_root) {
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  for (const view of root.findAll(node => typeof node.type === 'string' && node.props.onLayout)) {
    act(() => void view.props.onLayout({ nativeEvent: { layout }, persist: () => undefined }));
  }
}

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function typeInto(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a popup menu or a drop-down list by its trigger's name. */
export async function unfold(trigger: string | RegExp) {
  await screen.findByRole('button', { name: trigger });
  for (const provider of screen.UNSAFE_getAllByType(MenuProvider)) {
    const frame = provider.findAll(node => node.props.onLayout)[0];
    await act(async () =>
      frame.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...Dimensions.get('window') } } }),
    );
  }
  await tap(trigger);
}

export async function choose(trigger: string | RegExp, item: string | RegExp) {
  await unfold(trigger);
  await tap(item, 'menuitem');
}
