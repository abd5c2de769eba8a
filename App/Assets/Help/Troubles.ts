import type { HelpSource } from '../../Models/HelpTopic';

export const TROUBLE_HELP: HelpSource[] = [
  {
    id: 'sensorNotFound',
    titleKey: 'help.topics.sensorNotFound',
    related: ['permissions', 'SensorConnect'],
    markdown: `
Try these in order.

1. Check that the sensor is charged, switched on and close by.
2. Make sure that nobody else is connected to it. A connected sensor is hidden from other devices, and switching it off and on frees it.
3. Turn Bluetooth on and allow Kymo to use it. On Android 11 and older, Location must be on too.
4. In a browser, use Chrome or Edge at an https address. Safari, Firefox and browsers on an iPhone or iPad have no Bluetooth.
5. A micro:bit needs a program that starts its Bluetooth services, made with "No Pairing Required".

PASCO sensors are listed but cannot be connected.`,
  },
  {
    id: 'permissions',
    titleKey: 'help.topics.permissions',
    related: ['sensorNotFound', 'storage'],
    markdown: `
Kymo asks for Bluetooth, the motion sensor, the microphone, the camera and your photos only when you first use them. If you refuse one, everything else still works.

To change your mind in the app, tap [[common.openSettings]] on the banner. In a browser, use the icon beside the address, then reload the page.

Browsers offer sensors and the camera only at an https address. At a plain http address you can still join a session, open files and analyse.

The microphone is used for the sound level alone. No audio is stored.`,
  },
  {
    id: 'gaps',
    titleKey: 'help.topics.gaps',
    related: ['sensorNotFound', 'DisplaySetup'],
    markdown: `
## A break in the line
Samples were lost, and Kymo does not invent them. Move closer to the sensor or lower the sample rate. Built-in sensors may also pause while Kymo is in the background.

If a sensor is out of reach for more than five seconds, the run stops and is saved.

## The red overload banner
The reading is past the sensor's limit, so it cannot be trusted, and the sensor may be damaged. Ease off at once. The banner clears after a second in range.`,
  },
  {
    id: 'cannotJoin',
    titleKey: 'help.topics.cannotJoin',
    related: ['JoinSession', 'ShareSession'],
    markdown: `
Check the code on your teacher's screen. Capitals do not matter, but a code stops working when the session closes or after four hours.

- If the session is full or locked, ask your teacher to free a place or unlock it.
- If the server cannot be reached, join the school's Wi-Fi. In the app, scanning the QR code also sets the server's address.
- If nobody can open the link, the server may be listening on the teacher's computer only. Its administrator can open it to the classroom.`,
  },
  {
    id: 'storage',
    titleKey: 'help.topics.storage',
    related: ['DataExport', 'CloudFiles'],
    markdown: `
Everything is stored on this device. Nothing is sent unless you share or upload it.

If the app closes during a run, the run is there when you come back, less the last second at most. If storage fills up, the run stops and what was saved is kept: delete runs or experiments to make room.

In a browser, your work belongs to that browser and that address. A private window, or clearing the site's data, erases it. On a shared computer, export a [[dataExport.formats.kymo]] before you leave.

After one visit to an https address, Kymo starts with no network, and the browser can install it as an app.`,
  },
];
