import type { HelpSource } from '../../Models/HelpTopic';

export const RECORDING_HELP: HelpSource[] = [
  {
    id: 'Home',
    titleKey: 'help.topics.firstRun',
    related: ['SensorConnect', 'LiveCollection', 'storage'],
    markdown: `
You need no account and no network.

1. Tap [[home.newExperiment]].
2. Tap a sensor. The accelerometer and the sound level are built in.
3. Tap [[common.next]], and [[common.next]] again to keep the usual set-up.
4. Tap [[live.start]], do the experiment, and tap [[live.stop]].

Kymo saves as it records. Your work is under [[home.recent]], where the three dots beside an experiment rename, duplicate, export or delete it.

For a guided lab, tap [[home.openActivity]]. If your teacher shows a code, tap [[home.joinSession]].`,
  },
  {
    id: 'SensorConnect',
    titleKey: 'sensorConnect.title',
    related: ['sensorNotFound', 'Calibration', 'permissions'],
    markdown: `
Tap a sensor to connect it. Its measurements appear with live values: tick those that you want to record. Several sensors can record together.

## Bluetooth sensors
Turn the sensor on. Do not pair it in the system's settings. In the app, the nearest sensor is listed first; in a full room, filter by its name or six-character ID. In a browser, tap [[sensorConnect.find]] and pick it from the browser's list.

Kymo reads Vernier Go Direct, BBC micro:bit, TI SensorTag, standard heart-rate and environmental sensors, and Arduino or ESP32 boards. PASCO sensors are not supported.

## Boards and interface units
An interface unit lists the probe in each port. If a board sends bare numbers, use the pencil beside a channel to give it a name and unit, or a kind of probe.

## No sensor
In a new experiment, tap [[sensorConnect.typeTable]] to type values that you measured by hand.`,
  },
  {
    id: 'Calibration',
    titleKey: 'calibration.title',
    related: ['SensorConnect', 'gaps'],
    markdown: `
Open this screen from the sliders beside a ticked measurement in [[sensorConnect.title]].

## For this experiment
- [[calibration.zero]] makes the present reading zero. Hold a force sensor as you will use it, with no load.
- [[calibration.reverse]] swaps positive and negative, such as push and pull.

## For the sensor
- [[calibration.onePoint]] corrects an offset. Use it to match the sound level to a meter.
- [[calibration.twoPoints]] also corrects the scale. Use two pH buffers, or no load and a known weight.

At each point, wait for [[calibration.steady]] and type the true value. The calibration stays with the sensor on this device until you reset it, and saving one clears this experiment's zero and sign. Earlier runs keep the values that they were recorded with.`,
  },
  {
    id: 'DisplaySetup',
    titleKey: 'setup.title',
    related: ['LiveCollection', 'PageBuilder', 'Settings'],
    markdown: `
On a phone, pick one display. On a larger screen, pick a layout or open the [[builder.title]].

## Three ways to collect
- [[setup.modes.continuous]] records at a steady rate. The slowest sensor limits the rate.
- [[setup.modes.keep]] takes one reading each time that you press [[keep.button]], and asks for the value that goes with it, such as a volume.
- [[setup.modes.table]] uses no sensor.

## Starting and stopping by itself
With a [[setup.conditions.threshold]] start, [[live.start]] arms the run, and it begins when the reading crosses your level. [[setup.preTrigger]] adds the moments just before, so that you get the whole of an impact. Cancelling while armed leaves no run.

A [[setup.conditions.timed]] or [[setup.conditions.count]] stop counts from the start or from the threshold.`,
  },
  {
    id: 'LiveCollection',
    titleKey: 'help.topics.runs',
    related: ['Analysis', 'DisplaySetup', 'gaps'],
    markdown: `
Each press of [[live.start]] records a new run, which goes on while you visit other screens. [[live.mark]] notes a moment, such as when you added ice.

[[live.runs]] shows, hides, renames and deletes runs. An experiment holds up to 100.

## Moving around a graph
- Pinch or turn the wheel to zoom, and drag to pan.
- Double-tap to fit all the data.
- In a browser, Tab to the graph. The arrow keys pan, + and − zoom, and 0 fits the data.

## Above each display
The list changes its type. The sliders open [[displays.settings]], with its measurements and axes, and the camera saves a [[displays.snapshot]] to the journal. A narrow display has these in its list.

## The header's menu
[[prediction.open]] lets you draw on a graph what you expect. The menu also leads back to the sensors and the set-up, and on to the journal, sharing and export.`,
  },
  {
    id: 'Settings',
    titleKey: 'common.settings',
    related: ['SignIn', 'storage', 'Licences'],
    markdown: `
These choices apply to every experiment on this device.

- [[preferences.language]] also sets the decimal mark. You can type numbers with a point or a comma in any language.
- [[preferences.units]] changes displays, statistics, fits and exports. Stored data keeps its own unit, so you can change back at any time.
- [[preferences.rates]] are where a new experiment starts.
- [[serverChoice.title]] is your school's Kymo server. Only accounts, live sessions, cloud files, shared links and online activities use it.`,
  },
  {
    id: 'Licences',
    titleKey: 'licences.title',
    related: ['Settings'],
    markdown: `
The open-source libraries and fonts in Kymo are listed under [[common.settings]]. Tap one to read its licence.

Kymo's translations and lab activities are model-written. The activities have not yet been tried in a classroom, so a teacher should read each one, and assess its risks, before using it.`,
  },
];
