import { Fault } from '../../Models/Fault';
import { KEPT_TIME_ID } from '../../Models/Run';
import { extendRows, seriesIn } from '../Bank/Rows';
import type { Assignment, Collector } from './Collector';
import { measurementIdsOf } from './Plan';

/** The sensors are only observed, so the first row can be kept at the moment that the run starts. */
export function collectKeptRows({ hub, clock, plan, series, began }: Assignment): Collector {
  const stopObserving = hub.observe(measurementIdsOf(plan), plan.rateHz);
  const startMs = clock.now();
  const elapsedSeconds = (): number => (clock.now() - startMs) / 1000;
  began(plan.rateHz, 0);

  return {
    elapsedSeconds,
    finish: stopObserving,
    keep: () => {
      const readings = plan.feeds.map(feed => hub.latest(feed.measurement.id));
      if (readings.some(Number.isNaN)) throw new Fault('recording.noReading');
      const times = seriesIn(series, KEPT_TIME_ID);
      times.push(Number(elapsedSeconds().toFixed(3)));
      plan.feeds.forEach(({ column, correction, measurement }, index) =>
        seriesIn(series, column.id).record([readings[index]], correction, measurement),
      );
      extendRows(series, times.length);
      return times.length - 1;
    },
  };
}
