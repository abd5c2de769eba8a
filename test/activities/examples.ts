import pendulum from '../../App/Assets/Activities/pendulum.json';
import { newId } from '../../App/Models/Id';
import { activitySchema, type Activity } from '../../contracts/activity';

export function exampleActivity(change: Partial<Activity> = {}): Activity {
  return { ...activitySchema.parse(pendulum), id: newId(), ...change };
}
