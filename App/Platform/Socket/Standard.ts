import type { SocketPort } from './SocketPort';

/** Browsers and React Native have the same WebSocket. */
export function standardSockets(
  connect: (address: string) => WebSocket = address => new WebSocket(address),
): SocketPort {
  return {
    open(address, { onOpen, onText, onClose }) {
      const socket = connect(address);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onText(String(data));
      socket.onclose = onClose;
      // A close follows every error.
      socket.onerror = () => undefined;
      return {
        send(text) {
          if (socket.readyState === socket.OPEN) socket.send(text);
        },
        // React Native declares this property and never sets it.
        unsentBytes: () => socket.bufferedAmount || 0,
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
