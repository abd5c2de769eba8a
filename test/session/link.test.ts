import type { SocketListener } from '../../App/Platform/Socket/SocketPort';
import { Link } from '../../App/Services/Session/Link';
import { GREETING_MS, MAX_FRAME_BYTES, SILENCE_MS } from '../../contracts/sessionLimits';

jest.useFakeTimers();

function startLink(close = jest.fn()) {
  const attempts: SocketListener[] = [];
  const sockets = {
    open(_address: string, listener: SocketListener) {
      attempts.push(listener);
      return { send: jest.fn(), close, unsentBytes: () => 0 };
    },
  };
  new Link(sockets, '', 'token', { onMessage: jest.fn(), onDrop: jest.fn() }).connect();
  return attempts;
}

test('after a slow handshake, no second attempt begins while the server could still take the first hello', () => {
  const attempts = startLink();
  jest.advanceTimersByTime(GREETING_MS / 2);
  attempts[0].onOpen();
  jest.advanceTimersByTime(GREETING_MS);
  expect(attempts).toHaveLength(1);
  jest.advanceTimersByTime(1000);
  expect(attempts).toHaveLength(2);
});

test('a large message may take minutes to arrive, and silence after it is noticed as soon as ever', () => {
  const close = jest.fn();
  const attempts = startLink(close);
  attempts[0].onOpen();
  attempts[0].onText(JSON.stringify({ type: 'coming', bytes: MAX_FRAME_BYTES }));
  jest.advanceTimersByTime(10 * SILENCE_MS);
  expect(close).not.toHaveBeenCalled();
  attempts[0].onText(JSON.stringify({ type: 'live', runIds: [] }));
  jest.advanceTimersByTime(SILENCE_MS + 1000);
  expect(attempts).toHaveLength(2);
});
