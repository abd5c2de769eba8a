import { newExperiment } from '../../Models/Experiment';
import { Fault } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import { activityFrom, byTitle, type Activity, type Offer, type Shelf } from '../../Models/LabActivity';
import { copyPages, mediaIdsOf } from '../../Models/Page';
import { same } from '../../Models/Same';
import type { Ports } from '../../Platform/Ports';
import type { Vault } from '../Vault/Vault';
import { onlineCatalogue, type OnlineCatalogue, type OnlineNeeds } from './Online';

/** What the editor starts from. Nothing is stored until it is saved. */
export interface Draft {
  activity: Activity;
  isCopy: boolean;
  offers: Offer[];
}

interface Needs extends OnlineNeeds {
  vault: Pick<Vault, 'collection' | 'open'>;
  ports: Pick<Ports, 'motion' | 'clock'>;
}

export interface Activities extends OnlineCatalogue {
  preloaded(): Promise<Shelf>;
  mine(): Promise<Activity[]>;
  /** The next version of one's own activity, a copy of any other, one made from an experiment, or else an empty one. */
  draft(origin: { activityId?: string; fromExperimentId?: string }): Promise<Draft>;
  /** Stores it under Mine, over its earlier version but beside one from another tab. An unsound one is refused. */
  save(activity: Activity): Promise<void>;
  /** Stores it under Mine beside what is there, unless the very same activity is there already. */
  receive(activity: Activity): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createActivities(needs: Needs): Activities {
  const own = needs.vault.collection<Activity>('activities');
  const online = onlineCatalogue(needs);

  async function preloaded(): Promise<Shelf> {
    const [{ vetShelf }, { PRELOADED }] = await Promise.all([import('./Vetting'), import('../../Assets/Activities')]);
    return vetShelf(PRELOADED);
  }

  async function vetted(activity: Activity): Promise<Activity> {
    return (await import('./Vetting')).vetActivity(activity);
  }

  async function toEdit(id: string): Promise<Omit<Draft, 'offers'>> {
    const mine = await own.get(id);
    if (mine) return { activity: { ...mine, version: mine.version + 1 }, isCopy: false };
    const original = [...(await preloaded()).activities, ...(await online.cached())].find(
      activity => activity.id === id,
    );
    if (!original) throw new Fault('author.originGone');
    await online.fetchMedia(id, mediaIdsOf(original.pages));
    return { activity: { ...original, id: newId(), version: 1, pages: copyPages(original.pages) }, isCopy: true };
  }

  async function toCreate(experimentId?: string): Promise<Activity> {
    const experiment = experimentId
      ? (await needs.vault.open(experimentId))?.experiment
      : newExperiment(newId(), '', needs.ports.clock.date());
    if (!experiment) throw new Fault('author.originGone');
    return activityFrom(experiment);
  }

  return {
    ...online,
    preloaded,
    mine: async () => byTitle(await own.list()),
    remove: id => own.remove(id),

    async draft({ activityId, fromExperimentId }) {
      const start = activityId
        ? await toEdit(activityId)
        : { activity: await toCreate(fromExperimentId), isCopy: false };
      return { ...start, offers: (await import('./Offers')).offeredMeasurements(needs.ports.motion) };
    },

    async save(given) {
      const activity = await vetted(given);
      const stored = await own.get(activity.id);
      const isOvertaken = stored && stored.version >= activity.version && !same(stored, activity);
      await own.put(isOvertaken ? { ...activity, id: newId() } : activity);
    },

    async receive(given) {
      const activity = await vetted({ ...given, id: newId() });
      const known = (await own.list()).some(other => same({ ...other, id: activity.id }, activity));
      if (!known) await own.put(activity);
    },
  };
}
