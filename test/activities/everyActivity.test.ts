import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PRELOADED } from '../../App/Assets/Activities';
import { assessmentsOf } from '../../App/Models/Assessment';
import type { Need } from '../../App/Models/Experiment';
import { needsOnlyPhone, type Activity } from '../../App/Models/LabActivity';
import { isBlank, isDisplayTile } from '../../App/Models/Tile';
import { librarySaga } from '../../App/Sagas/LibrarySaga';
import { sensorsSaga } from '../../App/Sagas/SensorsSaga';
import { PROBE_KINDS } from '../../App/Sensors/Catalogue/Catalogue';
import { vetShelf } from '../../App/Services/Activities/Vetting';
import { candidatesFor } from '../../App/Signal/Binding';
import { libraryActions } from '../../App/Stores/Library/Slice';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { selectRateCapHz, selectUnboundInputs } from '../../App/Stores/Sensors/Selectors';
import { sensorsActions } from '../../App/Stores/Sensors/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { catalogueProbe, KymoDevice } from '../../dev/radio/KymoDevice';
import { newRig, RECORDING_SAGAS } from '../support/rig';

function filesIn(folder: string): Activity[] {
  const path = join(__dirname, '../..', folder);
  return readdirSync(path, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.json'))
    .map(name => JSON.parse(readFileSync(join(path, name), 'utf8')));
}

const SUBJECTS = new Set(['physics', 'chemistry', 'biology', 'engineering']);
const preloaded = filesIn('App/Assets/Activities');
const online = filesIn('server/activities/catalogue');
const all = [...preloaded, ...online];
const tilesOf = (activity: Activity) => activity.pages.flatMap(page => page.tiles);
const subjectsOf = (activities: Activity[]) => new Set(activities.map(({ subject }) => subject));
const repeatsIn = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);

describe('the library as a whole', () => {
  test('14 are preloaded, each with a diagram, in four subjects, and at least five need only a phone', () => {
    expect([preloaded.length, new Set(PRELOADED).size]).toEqual([14, 14]);
    expect(
      preloaded.filter(activity => tilesOf(activity).some(tile => tile.kind === 'image' && tile.config.diagram)),
    ).toHaveLength(14);
    expect(subjectsOf(preloaded)).toEqual(SUBJECTS);
    expect(preloaded.filter(needsOnlyPhone).length).toBeGreaterThanOrEqual(5);
  });

  test('at least 81 different ones are online, in four subjects', () => {
    expect(new Set(online.map(({ id }) => id)).size).toBeGreaterThanOrEqual(81);
    expect(subjectsOf(online)).toEqual(SUBJECTS);
  });

  test('no two share an id, a title, a question, a page of text or a marked question', () => {
    const texts = all.flatMap(activity => [
      activity.id,
      ...new Set([activity.title, activity.question]),
      ...tilesOf(activity).flatMap(tile => (tile.kind === 'text' ? tile.config.markdown : [])),
      ...assessmentsOf(activity.pages).flatMap(({ prompt, options }) =>
        options.length > 0 ? prompt + options.join() : [],
      ),
    ]);
    expect(repeatsIn(texts)).toEqual([]);
  });

  test('no place holds the right answer much more often than another', () => {
    const places = all.flatMap(activity =>
      assessmentsOf(activity.pages).flatMap(({ correctIndex }) => correctIndex ?? []),
    );
    for (const place of [0, 1, 2]) {
      const share = places.filter(other => other === place).length / places.length;
      expect(share).toBeGreaterThan(0.18);
      expect(share).toBeLessThan(0.42);
    }
  });
});

describe('each activity', () => {
  async function until<Value>(what: string, find: () => Value | Promise<Value>) {
    for (let waited = 0; waited < 60_000; waited += 100) {
      const found = await find();
      if (found) return found;
      await jest.advanceTimersByTimeAsync(100);
    }
    throw new Error(`Timed out waiting for ${what}`);
  }

  /** A wave that keeps away from zero, or one that crosses the start condition's level. */
  function signalFor(need: Need, { setup: { start, rateHz } }: Activity, top: number) {
    const middle = start.kind === 'threshold' && start.measurementId === need.id ? start.level : top * 0.3;
    return (atMs: number) => middle + top * 0.1 * Math.sin((atMs * rateHz) / 2000);
  }

  function sensorFor(need: Need, activity: Activity, index: number) {
    const [fastest] = PROBE_KINDS.flatMap(kind =>
      candidatesFor(
        need,
        kind.parts.map(part => ({ ...part, id: kind.id, deviceId: '' })),
      ).map(part => ({ kind, part })),
    ).sort(
      (a, b) =>
        Number(b.part.unit === need.unit) - Number(a.part.unit === need.unit) ||
        b.part.maxRateHz - a.part.maxRateHz ||
        b.part.maxValid - a.part.maxValid,
    );
    if (!fastest) throw new Error(`No supported sensor measures ${need.name} in ${need.unit}`);
    const { kind, part } = fastest;
    const probe = catalogueProbe(
      kind.id,
      ...kind.parts.map(() => signalFor(need, activity, part.maxValid / (index + 1))),
    );
    return new KymoDevice({ model: 'Probe', id: `A0000${index}`, probe, packetBytes: 180 });
  }

  test.each(all.map(activity => [activity.title, activity] as const))(
    '%s opens, finds its sensors and records',
    async (_title, activity) => {
      expect(vetShelf([activity])).toEqual({ activities: [activity], refused: [] });
      expect(tilesOf(activity).filter(tile => !isDisplayTile(tile) && isBlank(tile))).toEqual([]);
      expect(tilesOf(activity).some(isDisplayTile)).toBe(true);

      const { ports, services, store } = newRig({ sagas: [...RECORDING_SAGAS, librarySaga, sensorsSaga] });
      const { dispatch, getState } = store;
      const { setup, needs, formulas } = activity;
      dispatch(libraryActions.openRequested(activity));
      const { id: experimentId } = await until('the experiment', async () => (await services.vault.summaries())[0]);
      dispatch(workspaceActions.openRequested({ experimentId }));
      await until('the workspace', () => getState().workspace.experiment);

      const addresses = needs.map((need, index) => {
        if (need.quantity === 'soundLevel') return 'SOUNDL';
        if (need.quantity === 'acceleration' && setup.rateHz <= ports.motion.maxRateHz) return 'ACCELR';
        return ports.bluetooth.add(sensorFor(need, activity, index)).advertisement.address;
      });
      ports.motion.accelerationAt = atMs => [
        30 * Math.sin(atMs / 200),
        30 * Math.sin(atMs / 200),
        30 * Math.sin(atMs / 200),
      ];
      setInterval(() => (ports.microphone.amplitude = ports.microphone.amplitude > 0.1 ? 0.0002 : 0.9), 300);
      dispatch(sensorsActions.searchStarted());
      for (const address of new Set(addresses)) {
        await until(
          'the sensor to be seen',
          () => address.length === 6 || getState().sensors.nearby.some(seen => seen.address === address),
        );
        dispatch(sensorsActions.connectRequested(address));
        await until('the connection', () => getState().sensors.connected.some(sensor => sensor.address === address));
      }
      dispatch(sensorsActions.searchStopped());
      await until('every need to be bound', () => selectUnboundInputs(getState()).length === 0);

      if (setup.mode === 'continuous') {
        expect(selectRateCapHz(getState())).toBeGreaterThanOrEqual(setup.rateHz);
        dispatch(recordingActions.startRequested());
      } else dispatch(setup.mode === 'keep' ? recordingActions.startRequested() : workspaceActions.tableRequested());
      const { id: runId } = await until('the run', () => getState().workspace.runs[0]);
      for (let row = 0; row < 4; row++) {
        await jest.advanceTimersByTimeAsync(setup.mode === 'continuous' ? Math.max(60, 4000 / setup.rateHz) : 2500);
        if (setup.mode === 'keep') dispatch(recordingActions.keepRequested());
        await jest.advanceTimersByTimeAsync(0);
        for (const [place, { id }] of setup.typedColumns.entries()) {
          dispatch(workspaceActions.cellTyped({ runId, columnId: id, row, value: 10 * (row + 1) + place }));
        }
      }
      await jest.advanceTimersByTimeAsync(0);
      dispatch(recordingActions.stopRequested());
      await until('the stop', () => getState().recording.phase === 'idle');

      const [run] = getState().workspace.runs;
      const shown = await services.columns.of(run, formulas, {});
      const idsOf = (columns: { id: string }[]) => columns.map(({ id }) => id).sort();
      expect(idsOf(shown)).toEqual(idsOf([...needs, ...setup.typedColumns, ...formulas]));
      await until('the formulas', () => shown.every(({ values }) => values.length >= 4));
      for (const { values } of shown.filter(({ origin }) => origin !== 'calculated')) {
        expect(values.moments(0, values.length).count).toBeGreaterThanOrEqual(4);
      }
      expect(run).toMatchObject(
        setup.mode === 'continuous' ? { mode: setup.mode, rateHz: expect.closeTo(setup.rateHz) } : { mode: setup.mode },
      );
      expect(getState().ui.toast?.tone).not.toBe('error');
    },
  );
});
