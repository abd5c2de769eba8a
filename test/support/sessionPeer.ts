import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { Run } from '../../contracts/run';
import { samplesFrame } from '../../contracts/sessionFrames';
import { type ServerMessage, serverMessageSchema } from '../../contracts/sessionMessages';
import { eventually, type TestServer } from './server';

type Of<Type> = Extract<ServerMessage, { type: Type }>;

/** A bare socket to a session, which holds all that it receives to the contract. Without a token it sends no hello. */
export async function connectPeer(server: TestServer, code: string, token?: string) {
  const socket = new WebSocket(`${server.address.replace('http', 'ws')}/ws/sessions/${code}`);
  const received: ServerMessage[] = [];
  const texts: string[] = [];
  const taken = new Set<ServerMessage>();
  const send = (message: unknown) => socket.send(typeof message === 'string' ? message : JSON.stringify(message));
  const all = <Type extends ServerMessage['type']>(type: Type) =>
    received.filter((message): message is Of<Type> => message.type === type);
  const ended = new Promise<number>(resolve => socket.on('close', resolve));
  socket.on('error', () => undefined);
  socket.on('message', frame => {
    const message = serverMessageSchema.parse(JSON.parse(String(frame)));
    received.push(message);
    texts.push(String(frame));
    if (message.type === 'pulse') send(message);
  });
  await once(socket, 'open');
  if (token) send({ type: 'hello', token });
  return {
    socket,
    token: token!,
    received,
    /** The frames before parsing, which drops what the contract does not know. */
    texts,
    ended,
    send,
    all,
    /** The first such message that no earlier call has returned. */
    async next<Type extends ServerMessage['type']>(type: Type, matches: (message: Of<Type>) => unknown = () => true) {
      const message = await eventually(() => all(type).find(one => !taken.has(one) && matches(one))).catch(() => {
        throw new Error(`No ${type} among ${JSON.stringify(received).slice(-2000)}`);
      });
      taken.add(message);
      return message;
    },
  };
}

export async function hostSession(server: TestServer) {
  const account = await server.newAccount();
  const { code } = (await server.call('POST /sessions', account.token)).json as { code: string };
  const host = await connectPeer(server, code, account.token);
  await host.next('live');
  return { account, code, host };
}

export async function joinSession(server: TestServer, code: string, name = 'Table 1') {
  const { json } = await server.call(`POST /sessions/${code}/join`, undefined, { name });
  const guest = await connectPeer(server, code, json.token);
  await guest.next('live');
  return guest;
}

export function sharedRun(number = 1): Run {
  return {
    id: randomUUID(),
    experimentId: randomUUID(),
    number,
    name: '',
    startedAt: '2026-03-02T09:00:00.000Z',
    rateHz: 1000,
    state: 'recording',
    mode: 'continuous',
    columns: [{ id: 'force', name: 'Force', unit: 'N', quantity: 'force', origin: 'sensor' }],
    markers: [],
  };
}

export function forceFrame(run: Run, startIndex: number, values: ArrayLike<number>) {
  return samplesFrame([{ runId: run.id, measurementId: 'force', startIndex, values: Float32Array.from(values) }]);
}

/** A layout message as a careless host would send it, with its answers still in. */
export function layoutMessage(title = 'Impulse') {
  const tileId = randomUUID();
  const config = {
    id: randomUUID(),
    tileId,
    type: 'choice',
    prompt: 'Which is larger?',
    options: ['A', 'B'],
    correctIndex: 1,
    feedback: 'B, because',
    response: 'A',
  };
  return {
    type: 'layout',
    layout: {
      title,
      studentNames: 'Table 9',
      pageIndex: 0,
      pages: [
        {
          id: randomUUID(),
          order: 0,
          title: '',
          tiles: [{ id: tileId, x: 0, y: 0, w: 6, h: 4, kind: 'assessment', config }],
        },
      ],
      inputs: [],
      setup: {
        mode: 'continuous',
        rateHz: 1000,
        start: { kind: 'manual' },
        stop: { kind: 'manual' },
        typedColumns: [],
      },
      formulas: [],
      hiddenRunIds: [],
      media: [],
    },
  };
}
