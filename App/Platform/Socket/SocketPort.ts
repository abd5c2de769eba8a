export interface SocketListener {
  onOpen: () => void;
  onText: (text: string) => void;
  /** Also when it could not be opened. */
  onClose: () => void;
}

export interface OpenSocket {
  /** Does nothing unless the socket is open. */
  send(text: string): void;
  unsentBytes(): number;
  /** The listener hears nothing more. */
  close(): void;
}

export interface SocketPort {
  open(address: string, listener: SocketListener): OpenSocket;
}
