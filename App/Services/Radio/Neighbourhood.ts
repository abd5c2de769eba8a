import type { Sighting } from '../../Models/SensorDevice';

/** A sensor that another student has connected stops advertising. */
const GONE_AFTER_MS = 8000;
/** A signal wanders by this much on a still bench, and rows must not swap under a finger for that. */
const OVERTAKING_DB = 6;
const SMOOTHING = 0.3;
const FAINTEST_DB = -127;

interface Neighbour {
  sighting: Sighting;
  level: number;
  seenAt: number;
  listed: boolean;
}

/** The sensors that a scan can hear, nearest first. */
export class Neighbourhood {
  private neighbours: Neighbour[] = [];

  hear(sighting: Sighting, now: number): void {
    const known = this.neighbours.find(neighbour => neighbour.sighting.address === sighting.address);
    if (!known) {
      this.neighbours.push({ sighting, level: sighting.rssi ?? FAINTEST_DB, seenAt: now, listed: false });
      return;
    }
    // The name and the battery level come in different packets.
    const batteryPct = sighting.batteryPct ?? known.sighting.batteryPct;
    known.sighting = { ...(sighting.name ? sighting : known.sighting), batteryPct };
    known.level += SMOOTHING * ((sighting.rssi ?? known.level) - known.level);
    known.seenAt = now;
  }

  list(now: number): Sighting[] {
    const ordered: Neighbour[] = [];
    for (const neighbour of this.neighbours.filter(({ seenAt }) => now - seenAt < GONE_AFTER_MS)) {
      const margin = neighbour.listed ? OVERTAKING_DB : 0;
      const place = ordered.findIndex(other => neighbour.level > other.level + margin);
      ordered.splice(place < 0 ? ordered.length : place, 0, neighbour);
      neighbour.listed = true;
    }
    this.neighbours = ordered;
    return ordered.map(({ sighting, level }) => ({ ...sighting, rssi: Math.round(level) }));
  }
}
