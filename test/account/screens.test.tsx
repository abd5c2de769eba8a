import { act, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { uiActions } from '../../App/Stores/Ui/Slice';
import { startApp, tap, typeInto } from '../support/app';
import { startTestServer, TEST_LOGIN, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('a phone asks for its server, signs in, and returns to a sign-in that can be dismissed after a 401', async () => {
  const { store, services, ports } = await startApp();
  act(() => void store.dispatch(uiActions.moved({ how: 'open', to: { name: 'Settings' } })));
  await tap('Choose a server');
  await typeInto('Server address', 'not an address');
  await tap('Save');
  await screen.findByText('Type an address such as kymo.school.example.');
  await typeInto('Server address', server.address.replace('http://', ''));
  await tap('Save');
  await waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0));

  await tap('Sign in');
  await screen.findByText('On this server, the administrator creates accounts and resets passwords.');
  await tap('Sign in');
  await screen.findByText('Type an email address.');
  await typeInto('Email', TEST_LOGIN.email);
  await typeInto('Password', 'not the password');
  await tap('Sign in');
  await screen.findByText('The email or password is wrong.');
  await typeInto('Password', TEST_LOGIN.password);
  await tap('Sign in');
  await screen.findByRole('button', { name: 'Sign out' });
  const token = services.api.token()!;
  expect(await ports.keychain.read('account')).toContain(token);
  expect(JSON.stringify(store.getState())).not.toContain(token);

  await server.call('POST /auth/logout', token);
  await tap('Online storage');
  await screen.findByLabelText('Password');
  expect(await ports.keychain.read('account')).toBeNull();
  await tap('Go back');
  await screen.findByRole('button', { name: 'Change server' });
});

test('the keychain adapter keeps its secret on this device only, with no prompt', async () => {
  const entries = new Map<string, { password: string }>();
  NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: jest.fn(async ({ service }, _name, password) => entries.set(service, { password })),
    getGenericPasswordForOptions: async ({ service }: { service: string }) => entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }: { service: string }) => entries.delete(service),
  };
  const { keychain } = await import('../../App/Platform/Keychain/Keychain.native');
  await keychain.write('account', 'secret');
  expect(await keychain.read('account')).toBe('secret');
  expect(NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  await keychain.clear('account');
  expect(await keychain.read('account')).toBeNull();
});
