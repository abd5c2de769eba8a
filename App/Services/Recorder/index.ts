import { Emitter } from '../../Models/Emitter';
import { Fault } from '../../Models/Fault';
import { planFor } from './Plan';
import type { Recorder, RecorderEvent } from './Recorder';
import { Take, type TakeNeeds } from './Take';

export type { Recorder } from './Recorder';

export function createRecorder(needs: TakeNeeds): Recorder {
  const events = new Emitter<RecorderEvent>();
  let take: Take | undefined;
  let lastSeconds = 0;

  function tell(event: RecorderEvent): void {
    if (event.type === 'stopped') {
      lastSeconds = take?.elapsedSeconds() ?? 0;
      take = undefined;
    }
    events.emit(event);
  }

  return {
    start: experiment => {
      if (take) throw new Fault('recording.busy');
      take = new Take(needs, planFor(experiment, needs.hub), tell);
    },
    stop: async () => take?.stop(),
    keep: () => {
      if (!take) throw new Fault('recording.noReading');
      return take.keep();
    },
    elapsedSeconds: () => take?.elapsedSeconds() ?? lastSeconds,
    listen: events.listen,
  };
}
