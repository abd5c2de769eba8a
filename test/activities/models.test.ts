import { PRELOADED } from '../../App/Assets/Activities';
import { formOfActivity, needFor, readActivityForm, withNeeds } from '../../App/Models/ActivityForm';
import { activityFinder, NO_FILTER, type ActivityFilter } from '../../App/Models/ActivitySearch';
import {
  assessmentsOf,
  questionFaults,
  tidied,
  verdictOf,
  withoutOption,
  type Assessment,
} from '../../App/Models/Assessment';
import { newId } from '../../App/Models/Id';
import { activityFrom, experimentFrom, type Offer } from '../../App/Models/LabActivity';
import { mapTiles } from '../../App/Models/Page';
import { isDisplayTile } from '../../App/Models/Tile';
import { vetShelf } from '../../App/Services/Activities/Vetting';
import { activitySchema } from '../../contracts/activity';
import { experimentSchema } from '../../contracts/experiment';
import { exampleActivity } from './examples';

const question: Assessment = {
  id: newId(),
  tileId: newId(),
  type: 'choice',
  prompt: 'Which?',
  options: ['A', 'B', 'C'],
  correctIndex: 1,
};

describe('assessments', () => {
  test.each<[Partial<Assessment>, string]>([
    [{}, 'unanswered'],
    [{ response: 'B' }, 'right'],
    [{ response: 'A' }, 'wrong'],
    [{ response: 'A', correctIndex: undefined }, 'given'],
    [{ type: 'text', response: '  ' }, 'unanswered'],
  ])('%j is %s', (change, verdict) => expect(verdictOf({ ...question, ...change })).toBe(verdict));

  test('the right answer stays with its option when another is removed', () => {
    expect([0, 1, 2].map(index => withoutOption(question, index).correctIndex)).toEqual([0, undefined, 1]);
  });

  test('options that cannot be told apart are a fault', () => {
    expect(questionFaults({ ...question, prompt: ' ', options: ['A', 'A '] })).toEqual(['prompt', 'options']);
  });

  test('an answer goes when its option is reworded', () => {
    expect(tidied({ ...question, response: 'Z' }).response).toBeUndefined();
    expect(tidied({ ...question, response: 'C' }).response).toBe('C');
  });
});

describe('between activities and experiments', () => {
  test('opening copies the pages under new ids, with the set-up and unbound inputs', () => {
    const activity = exampleActivity();
    const experiment = experimentSchema.parse(experimentFrom(activity, newId(), new Date()));

    expect(experiment).toMatchObject({
      labActivityId: activity.id,
      setup: activity.setup,
      inputs: [{ id: 'a', boundTo: null }],
    });
    expect(experiment.pages.map(page => [page.title, page.experimentId])).toEqual(
      activity.pages.map(page => [page.title, experiment.id]),
    );
    for (const { id } of activity.pages.flatMap(page => [page, ...page.tiles]))
      expect(JSON.stringify(experiment)).not.toContain(id);
  });

  test('an activity made from an experiment carries none of the work done in it', () => {
    const experiment = experimentFrom(exampleActivity(), newId(), new Date());
    experiment.inputs[0] = { ...experiment.inputs[0], boundTo: 'SENSOR:1', zero: 9.8 };
    experiment.pages = mapTiles(experiment.pages, tile => {
      if (tile.kind === 'assessment') return { ...tile, config: { ...tile.config, response: 'Mine' } };
      return isDisplayTile(tile)
        ? {
            ...tile,
            config: { measurementIds: ['a', 'imported'], prediction: { xUnit: 's', yUnit: 'N', strokes: [] } },
          }
        : tile;
    });

    const activity = activityFrom(experiment);
    expect(activitySchema.safeParse(activity).error).toBeUndefined();
    expect(JSON.stringify(activity)).not.toMatch(/"(response|prediction|boundTo|zero|experimentId|imported)"/);
    expect(assessmentsOf(activity.pages).filter(({ correctIndex }) => correctIndex !== undefined)).toHaveLength(3);
  });
});

test('swapping a need leaves no display or start condition pointing at the old one', () => {
  const offer: Offer = { name: 'Temperature', unit: '°C', quantity: 'temperature', maxRateHz: 10 };
  const activity = exampleActivity();
  activity.setup.start = { kind: 'threshold', measurementId: 'a', level: 1, direction: 'rising', preTriggerSeconds: 0 };
  const first = needFor(offer, []);
  const form = withNeeds(formOfActivity(activity), [first, needFor(offer, [first])], [offer]);

  expect(activitySchema.parse(readActivityForm(form, activity.pages, [offer]))).toMatchObject({
    needs: [{ name: 'Temperature' }, { name: 'Temperature 2' }],
    setup: { rateHz: 10, start: { measurementId: first.id } },
  });
  expect(readActivityForm({ ...form, title: ' ' }, activity.pages, [offer])).toBeNull();
});

describe('finding an activity', () => {
  const find = activityFinder(vetShelf(PRELOADED).activities, quantity => (quantity === 'pressure' ? 'Druck' : ''));

  test.each<[Partial<ActivityFilter>, string[]]>([
    [{ words: 'co2' }, ['Do seeds breathe?']],
    [{ words: 'pendulam' }, ["What sets a pendulum's beat?"]],
    [{ words: 'druck' }, ["Squeezing air: Boyle's law"]],
    [{ words: 'vineg acid' }, ['How much acid is in vinegar?']],
    [{ subject: 'biology', sensor: 'builtIn' }, ['How do you walk faster?']],
    [{ subject: 'physics', sensor: 'force' }, ['Impulse and the soft landing']],
    [{ words: 'zebra' }, []],
  ])('%j', (filter, titles) => expect(find({ ...NO_FILTER, ...filter }).map(({ title }) => title)).toEqual(titles));
});
