import { MAX_RATE_HZ } from '../../contracts/limits';
import { type Need, sourcesOf } from './Experiment';
import type { Phrase } from './Fault';
import { newId } from './Id';
import { displaysForStudents, type Activity, type Offer } from './LabActivity';
import { unusedName } from './Naming';
import { formOfSetup, readSetupForm, type SetupForm } from './SetupForm';

/** All of an activity but its pages, while it is being typed. */
export interface ActivityForm extends Omit<Activity, 'minutes' | 'setup' | 'pages'> {
  minutes: number | null;
  setup: SetupForm;
}

export type ActivityFaults = Partial<Record<'title' | 'minutes' | 'needs', Phrase>>;

export function formOfActivity({ pages: _pages, setup, ...activity }: Activity): ActivityForm {
  return { ...activity, setup: formOfSetup(setup, activity.needs) };
}

/** The fastest that any sensors could fill these needs. A run is capped again by the sensors that it really has. */
export function bestRateHz(needs: readonly Need[], offers: readonly Offer[]): number {
  const rates = needs.map(need =>
    Math.max(0, ...offers.filter(offer => offer.quantity === need.quantity).map(offer => offer.maxRateHz)),
  );
  return Math.min(MAX_RATE_HZ, ...rates.filter(rate => rate > 0));
}

/** A second probe of one kind is numbered, so that displays and students can tell the two apart. */
export function needFor({ maxRateHz: _maxRateHz, ...offer }: Offer, needs: readonly Need[]): Need {
  const isTaken = (name: string): boolean => needs.some(need => need.name === name);
  return { ...offer, id: newId(), name: unusedName(offer.name, isTaken, number => ` ${number}`) };
}

export function withNeeds(form: ActivityForm, needs: Need[], offers: readonly Offer[]): ActivityForm {
  const { triggerId, rateHz } = form.setup;
  const trigger = needs.find(need => need.id === triggerId) ?? needs.at(0);
  const setup = {
    ...form.setup,
    triggerId: trigger?.id ?? null,
    rateHz: Math.min(rateHz ?? MAX_RATE_HZ, bestRateHz(needs, offers)),
  };
  return { ...form, needs, setup };
}

export function activityFaults({ title, minutes, needs, setup }: ActivityForm): ActivityFaults {
  const faults: ActivityFaults = {};
  if (title.trim() === '') faults.title = { key: 'common.required' };
  if (minutes === null || !Number.isSafeInteger(minutes) || minutes < 1) faults.minutes = { key: 'setup.wholeNumber' };
  if (setup.mode !== 'table' && needs.length === 0) faults.needs = { key: 'author.needsSensor' };
  return faults;
}

/** Null while the form or its set-up has a fault. */
export function readActivityForm(
  form: ActivityForm,
  pages: Activity['pages'],
  offers: readonly Offer[],
): Activity | null {
  const { setup } = readSetupForm(form.setup, bestRateHz(form.needs, offers));
  if (!setup || form.minutes === null || Object.keys(activityFaults(form)).length > 0) return null;
  const columnIds = new Set([...sourcesOf(form), ...form.formulas].map(column => column.id));
  return {
    ...form,
    title: form.title.trim(),
    question: form.question.trim(),
    minutes: form.minutes,
    needs: setup.mode === 'table' ? [] : form.needs,
    setup,
    pages: displaysForStudents(pages, columnIds),
  };
}
