import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  type CodeRequest,
  codeRequestSchema,
  deletionSchema,
  type Grant,
  loginSchema,
  markedLoginSchema,
  type Profile,
  verificationSchema,
} from '../../contracts/api';
import type { Backend } from '../backend';
import { causeOf } from '../causes';
import { allowance, allowanceOfEach } from '../http/rates';
import { refuse } from '../http/refusal';
import { type Mailer, openMailer } from '../mail/mailer';
import { usageOf } from '../uploads/records';

import { issueCode, redeemCode } from './mailCodes';
import { genuineMark, newMark } from './marks';
import { bearerOf, grantToken, revokeToken, signedInUser } from './tokens';
import { findUser, matchesHash, removeUser } from './users';

const addressedSchema = loginSchema.pick({ email: true });

function emailOf(request: FastifyRequest): string {
  return addressedSchema.parse(request.body).email;
}

function signInRoutes(app: FastifyInstance, backend: Backend): void {
  // Only failures count, and a class shares one IP address, so its own limit is beyond what people can type.
  const strangers = allowance(
    app,
    { max: 10, minutes: 5, by: request => `${emailOf(request)} ${request.ip}` },
    { max: 200, minutes: 60, by: emailOf },
    { max: 1200, minutes: 1 },
  );
  // A device that has signed in to the account before is counted alone, so that a student cannot lock a teacher out.
  const knownDevice = allowanceOfEach(app, { max: 10, minutes: 5 });

  app.post('/auth/login', async (request): Promise<Grant> => {
    const { email, password, marks } = markedLoginSchema.parse(request.body);
    const user = await findUser(backend, email);
    const mark = genuineMark(marks, user?.passwordHash);
    const failures = mark ? knownDevice(mark) : strangers;
    await failures.check(request);
    if (!(await matchesHash(user?.passwordHash, password)) || !user) {
      await failures.spend(request);
      refuse('wrongLogin');
    }
    // Guesses sent at once all pass the first check.
    await failures.check(request);
    return { ...(await grantToken(backend, user.id)), mark: mark ?? newMark(user.passwordHash) };
  });

  app.post('/auth/logout', async (request, reply) => {
    const user = await signedInUser(backend, request);
    await revokeToken(backend, user.id, bearerOf(request));
    return reply.code(204).send();
  });
}

function ownAccountRoutes(app: FastifyInstance, backend: Backend): void {
  const deletions = allowance(app, { max: 10, minutes: 60, by: bearerOf });

  app.get('/auth/account', async (request): Promise<Profile> => {
    const { id, email } = await signedInUser(backend, request);
    const { bytes } = await usageOf(backend.db, id);
    return { userId: id, email, usedBytes: bytes, allowedBytes: backend.settings.accountBytes };
  });

  app.delete('/auth/account', async (request, reply) => {
    const user = await signedInUser(backend, request);
    const { password } = deletionSchema.parse(request.body);
    await deletions.spend(request);
    if (!(await matchesHash(user.passwordHash, password))) refuse('wrongPassword');
    await removeUser(backend, user.id);
    return reply.code(204).send();
  });
}

function mailCodeRoutes(app: FastifyInstance, backend: Backend, mailer: Mailer | undefined): void {
  const { signUpDomains } = backend.settings;
  const mails = allowance(app, { max: 5, minutes: 60, by: emailOf }, { max: 300, minutes: 10 });
  const guesses = allowance(app, { max: 1200, minutes: 1 });

  async function mailCode(task: 'sign-up' | 'reset', { email, language }: CodeRequest): Promise<void> {
    const isRegistered = (await findUser(backend, email)) !== undefined;
    if (task === 'reset' && !isRegistered) return;
    const letter = task === 'reset' ? 'reset' : isRegistered ? 'alreadyRegistered' : 'signUp';
    await mailer?.({ to: email, letter, language, code: await issueCode(backend, email) });
  }

  for (const task of ['sign-up', 'reset'] as const) {
    app.post(`/auth/${task}`, async (request, reply) => {
      const asked = codeRequestSchema.parse(request.body);
      if (!mailer) refuse('mailOff');
      const isWelcome = signUpDomains.length === 0 || signUpDomains.includes(asked.email.split('@')[1]);
      if (task === 'sign-up' && !isWelcome) refuse('domainRefused', { domains: signUpDomains.join(', ') });
      await mails.spend(request);
      // The reply goes first, so that neither it nor its timing shows whether the address is registered.
      await reply.code(202).send();
      await mailCode(task, asked).catch((error: unknown) => backend.log(`SMTP_URL: no mail sent: ${causeOf(error)}`));
    });
  }

  app.post('/auth/verify', async (request): Promise<Grant> => {
    const verification = verificationSchema.parse(request.body);
    await guesses.spend(request);
    const user = await redeemCode(backend, verification);
    return { ...(await grantToken(backend, user.id)), mark: newMark(user.passwordHash) };
  });
}

export async function accountRoutes(app: FastifyInstance, backend: Backend): Promise<void> {
  const { mail } = backend.settings;
  signInRoutes(app, backend);
  ownAccountRoutes(app, backend);
  mailCodeRoutes(app, backend, mail && (await openMailer(mail)));
}
