import { HELP } from '../../App/Assets/Help';
import { PATHS } from '../../App/Containers/Root/Links';
import { translator } from '../../App/Localization';
import { topicFinder, translatedTopic } from '../../App/Models/HelpTopic';

const topics = Object.values(HELP)
  .flat()
  .map(source => translatedTopic(source, translator.t));
const ids = topics.map(topic => topic.id);

test('every screen has a topic, and every related topic exists', () => {
  expect([...Object.keys(PATHS), ...topics.flatMap(topic => topic.related)].filter(id => !ids.includes(id))).toEqual([
    'Help',
  ]);
});

test('a topic names controls by their labels', () => {
  expect(topics[0].markdown).toContain('Tap **New Experiment**.');
});

test.each([
  ['sensor not found', 'sensorNotFound'],
  ['permision', 'permissions'],
  ['which fit for cooling', 'choosingFit'],
  ['threshold', 'DisplaySetup'],
  ['overload', 'gaps'],
])('searching for "%s" finds its topic first', (words, id) => {
  expect(topicFinder(topics)(words)[0].id).toBe(id);
});
