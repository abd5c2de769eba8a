import { expect, test, type Browser, type Page } from '@playwright/test';

import { APP_URL } from '../support/addresses';
import { chromiumOptions } from '../support/chromium';
import { deviceOf } from '../support/sizes';
import { control, tap } from './steps';

const ADDRESS = '09:09:09:09:09:09';
const sig = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const kymo = (part: string) => `6b79${part}-8c1d-4f5e-a7b3-52d09e41c6f8`;

test.use({
  ...deviceOf('tablet'),
  baseURL: APP_URL,
  launchOptions: chromiumOptions(['--enable-blink-features=WebBluetooth']),
});

/** A device under Chromium's emulation that the chooser picks. Each characteristic reads as the hex last written to it. */
async function emulate(
  browser: Browser,
  page: Page,
  name: string,
  service: string,
  values: Record<string, string | null>,
) {
  const radio = await browser.newBrowserCDPSession();
  await radio.send('BluetoothEmulation.enable', { state: 'powered-on', leSupported: true });
  await radio.send('BluetoothEmulation.simulatePreconnectedPeripheral', {
    address: ADDRESS,
    name,
    manufacturerData: [],
    knownServiceUuids: [service],
  });
  const uuids = new Map<string, string>();
  async function addService() {
    const { serviceId } = await radio.send('BluetoothEmulation.addService', { address: ADDRESS, serviceUuid: service });
    for (const [characteristicUuid, value] of Object.entries(values)) {
      const properties = value === null ? { notify: true } : { read: true, write: true };
      const { characteristicId } = await radio.send('BluetoothEmulation.addCharacteristic', {
        serviceId,
        characteristicUuid,
        properties,
      });
      if (value === null)
        await radio.send('BluetoothEmulation.addDescriptor', { characteristicId, descriptorUuid: sig('2902') });
      uuids.set(characteristicId, characteristicUuid);
    }
  }
  let ready = addService();
  await ready;

  const operations: string[] = [];
  const ignoreLate = () => undefined;
  radio.on('BluetoothEmulation.gattOperationReceived', ({ address, type }) => {
    operations.push(type);
    ready
      .then(() => radio.send('BluetoothEmulation.simulateGATTOperationResponse', { address, type, code: 0 }))
      .catch(ignoreLate);
  });
  radio.on('BluetoothEmulation.characteristicOperationReceived', ({ characteristicId, type, data: written }) => {
    const uuid = uuids.get(characteristicId)!;
    if (written) values[uuid] = Buffer.from(written, 'base64').toString('hex');
    operations.push(type);
    const data = type === 'read' ? Buffer.from(values[uuid]!, 'hex').toString('base64') : undefined;
    radio
      .send('BluetoothEmulation.simulateCharacteristicOperationResponse', { characteristicId, type, code: 0, data })
      .catch(ignoreLate);
  });

  const chooser = await page.context().newCDPSession(page);
  await chooser.send('DeviceAccess.enable');
  // The event repeats, and Chromium crashes if one prompt is answered twice.
  const answered = new Set<string>();
  chooser.on('DeviceAccess.deviceRequestPrompted', ({ id, devices: [device] }) => {
    const entry = {
      deviceAddress: ADDRESS,
      rssi: -50,
      scanRecord: { name, uuids: [service], appearance: 0, txPower: 0, manufacturerData: [] },
    };
    if (!device) radio.send('BluetoothEmulation.simulateAdvertisement', { entry }).catch(ignoreLate);
    if (!device || answered.has(id)) return;
    answered.add(id);
    chooser.send('DeviceAccess.selectPrompt', { id, deviceId: device.id }).catch(ignoreLate);
  });
  // The emulated device forgets its services with its link.
  const dropLink = () =>
    (ready = radio.send('BluetoothEmulation.simulateGATTDisconnection', { address: ADDRESS }).then(addService));
  const end = () => Promise.all([radio.send('BluetoothEmulation.disable'), chooser.detach()]);
  return { operations, dropLink, end };
}

async function findSensor(page: Page) {
  await tap(page, 'New Experiment');
  await tap(page, 'Find a Bluetooth sensor');
}

test('Web Bluetooth: a sensor is chosen, described, started, reconnected and stopped', async ({ browser, page }) => {
  const info = '0100010005666f72636501000ad7233c00000000000048c200004842e8030000';
  const [setup, command] = [kymo('0003'), kymo('0004')];
  const values = { [kymo('0002')]: info, [setup]: '', [command]: '', [kymo('0005')]: null };
  await page.goto('/');
  const { operations, dropLink, end } = await emulate(browser, page, 'Force #3F2A9C', kymo('0001'), values);
  await findSensor(page);
  await expect(page.getByText('3F2A9C · Connected')).toBeVisible();
  await expect(control(page, /^Force/, 'checkbox')).toBeChecked();
  await expect.poll(() => [values[setup], values[command]]).toEqual(['01000000a0860100', '01']);
  expect(operations).toContain('subscribe-to-notifications');

  values[command] = '';
  await dropLink();
  await expect.poll(() => values[command]).toBe('01');
  await tap(page, 'Disconnect Force');
  await expect(page.getByText('3F2A9C · Used before')).toBeVisible();
  expect(values[command]).toBe('00');
  await end();
});

test('Web Bluetooth: a polled thermometer is recorded, and is chosen again in one tap after a reload', async ({
  browser,
  page,
}) => {
  const switchOn = () => emulate(browser, page, 'Shed', sig('181a'), { [sig('2a6e')]: '2909' });
  await page.goto('/');
  const first = await switchOn();
  await findSensor(page);
  await expect(control(page, 'Temperature 23.45 °C', 'checkbox')).toBeChecked();
  await tap(page, 'Next');
  await expect(control(page, 'Find a Bluetooth sensor')).toBeHidden();
  await tap(page, 'Next');
  await tap(page, 'Start');
  await expect(control(page, 'Runs: Run 1')).toBeVisible();
  await tap(page, 'Stop');
  await expect(control(page, 'Start')).toBeVisible();

  await first.end();
  await page.reload();
  const { end } = await switchOn();
  await expect(page.getByText('Not connected: Shed')).toBeVisible();
  await tap(page, 'Reconnect');
  await expect(page.getByText('Not connected: Shed')).toBeHidden();
  await end();
});

test('a browser without Web Bluetooth says so', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'bluetooth'));
  await page.goto('/');
  await tap(page, 'New Experiment');
  await expect(page.getByText(/This browser cannot connect to Bluetooth sensors/)).toBeVisible();
  await expect(control(page, 'Accelerometer')).toBeEnabled();
});
