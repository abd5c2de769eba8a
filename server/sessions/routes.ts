import type { FastifyInstance } from 'fastify';

import { joinSchema, type OpenedSession } from '../../contracts/session';
import { bearerOf, signedInUser } from '../accounts/tokens';
import type { Backend } from '../backend';
import { allowance } from '../http/rates';

import { closeSession, createSession, findSession, hostedSession, storedCode } from './records';
import { takeSeat } from './seats';

export interface OneSession {
  Params: { code: string };
}

export function sessionRoutes(app: FastifyInstance, backend: Backend): void {
  const hostCalls = allowance(app, { max: 600, minutes: 1, by: bearerOf });
  // A school shares one IP address. No class types this many wrong codes, and a program needs weeks to find a right one.
  const wrongCodes = allowance(app, { max: 3000, minutes: 1 });
  const joins = allowance(app, {
    max: 1200,
    minutes: 1,
    by: ({ params }) => storedCode((params as OneSession['Params']).code),
  });

  app.post('/sessions', async (request, reply) => {
    const user = await signedInUser(backend, request);
    await hostCalls.spend(request);
    const session: OpenedSession = { code: await createSession(backend, user.id), state: 'open' };
    return reply.code(201).send(session);
  });

  app.delete<OneSession>('/sessions/:code', async (request, reply) => {
    const user = await signedInUser(backend, request);
    await hostCalls.spend(request);
    await closeSession(backend, (await hostedSession(backend, request.params.code, user.id)).code);
    return reply.code(204).send();
  });

  app.post<OneSession>('/sessions/:code/join', async request => {
    const { code } = request.params;
    const { name } = joinSchema.parse(request.body);
    await wrongCodes.check(request);
    await ((await findSession(backend, code)) ? joins : wrongCodes).spend(request);
    return { token: await takeSeat(backend, code, name) };
  });
}
