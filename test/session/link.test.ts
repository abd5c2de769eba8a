import type { SocketListener } from '../../App/Platform/Socket/SocketPort';
import { Link } from '../../App/Services/Session/Link';
import { GREETING_MS } from '../../contracts/sessionLimits';

jest.useFakeTimers();

test('after a slow handshake, no second attempt begins while the server could still take the first hello', () => {
  const attempts: SocketListener[] = [];
  const sockets = {
    open(_address: string, listener: SocketListener) {
      attempts.push(listener);
      return { send: jest.fn(), close: jest.fn(), unsentBytes: () => 0 };
    },
  };
  new Link(sockets, '', 'token', { onMessage: jest.fn(), onDrop: jest.fn() }).connect();
  jest.advanceTimersByTime(GREETING_MS / 2);
  attempts[0].onOpen();
  jest.advanceTimersByTime(GREETING_MS);
  expect(attempts).toHaveLength(1);
  jest.advanceTimersByTime(1000);
  expect(attempts).toHaveLength(2);
});
