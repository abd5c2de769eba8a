import { setTimeout as sleep } from 'node:timers/promises';

import { emptySeriesFor } from '../../App/Services/Bank/HeldRun';
import { PULSE_MS } from '../../contracts/sessionLimits';
import { openVault, ramp, runOf } from '../storage/contents';
import { newBrowser } from '../storage/stores';
import { eventually } from '../support/server';
import { joinSession } from '../support/sessionPeer';
import { school, startGuest, startHost, storeLab } from './classroom';

/** The hosting tab shows another experiment, so no screen of its own reads what the second tab saves. */
async function recordInSecondTab() {
  const openTab = newBrowser();
  const host = await startHost(storeLab, { storage: openTab() } as Parameters<typeof startHost>[1]);
  const { code, experimentId } = host.session();
  await host.open((await storeLab(host)).id);
  const [guest, witness] = [await startGuest(code), await joinSession(school.server, code)];

  const { bank, vault } = openVault(openTab());
  const run = runOf(experimentId, { state: 'recording' });
  const { writer } = await bank.begin(run, emptySeriesFor(run), () => undefined);
  await witness.next('run-started');
  const force = writer.series.get('force')!;
  force.append(ramp(100));
  await writer.flush();
  let thaw = () => {};
  const frozen = new Promise<void>(resolve => (thaw = resolve));
  const save = vault.saveSamples;
  vault.saveSamples = (...args) => frozen.then(() => save(...args));
  const { series } = await witness.next('run-stopped', ({ stored }) => stored);
  async function wakeAndStop() {
    force.append(ramp(50, 100));
    thaw();
    await writer.close();
  }
  async function wakeAndVanish() {
    // By then the host has looked at the uploaded run again, and found no more.
    await sleep(2 * PULSE_MS);
    force.append(ramp(50, 100));
    thaw();
    await writer.flush();
    vault.saveSamples = async () => undefined;
    await writer.close();
  }
  return { guest, series, wakeAndStop, wakeAndVanish };
}

test('a run whose tab falls silent is uploaded with all that the tab had saved', async () => {
  const { series, wakeAndStop } = await recordInSecondTab();
  await wakeAndStop();
  expect(series).toEqual([{ measurementId: 'force', length: 100, gaps: 0 }]);
});

test.each([
  ['stopped', 'wakeAndStop'],
  ['closed without Stop', 'wakeAndVanish'],
] as const)(
  'a run that goes on after its tab was frozen, and is %s, is uploaded again for guests to fetch',
  async (_end, wake) => {
    const { guest, ...tab } = await recordInSecondTab();
    await eventually(async () => (await guest.values())[0].force.length === 100).finally(tab[wake]);
    await eventually(() => guest.session().incompleteRunIds.length === 1);
    guest.services.session.repair();
    await eventually(() => guest.session().incompleteRunIds.length === 0);
    expect(await guest.values()).toEqual([{ force: ramp(150) }]);
  },
);
