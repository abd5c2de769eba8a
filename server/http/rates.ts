import type { FastifyInstance, FastifyRequest } from 'fastify';

import { refuse } from './refusal';

interface Rate {
  max: number;
  minutes: number;
  /** What is counted together. Without it, the caller's IP address. */
  by?: (request: FastifyRequest) => string;
}

export interface Allowance {
  /** Counts one use, and refuses it if it is one too many. */
  spend: (request: FastifyRequest) => Promise<void>;
  /** Refuses if nothing is left, without counting. */
  check: (request: FastifyRequest) => Promise<void>;
}

export function allowance(app: FastifyInstance, ...rates: Rate[]): Allowance {
  const counters = rates.map(({ max, minutes, by }) =>
    app.createRateLimit({ max, timeWindow: minutes * 60_000, ...(by && { keyGenerator: by }) }),
  );

  async function consult(request: FastifyRequest, increment: boolean): Promise<void> {
    for (const counter of counters) {
      const standing = await counter(request, { increment });
      if (!standing.isAllowed && standing.isExceeded) refuse('tooFast', { seconds: standing.ttlInSeconds });
    }
  }

  return { spend: request => consult(request, true), check: request => consult(request, false) };
}

/** An allowance for each of some holders, such as seats, that a request alone does not name. */
export function allowanceOfEach(app: FastifyInstance, rate: Omit<Rate, 'by'>): (holder: string) => Allowance {
  const holders = new WeakMap<FastifyRequest, string>();
  const { spend, check } = allowance(app, { ...rate, by: request => holders.get(request) ?? '' });
  return holder => {
    function held(request: FastifyRequest): FastifyRequest {
      holders.set(request, holder);
      return request;
    }
    return { spend: request => spend(held(request)), check: request => check(held(request)) };
  };
}
