import { buffers, eventChannel, type EventChannel } from 'redux-saga';

/** A service's events as a channel that drops none of them. */
export function channelOf<Event extends object>(
  listen: (listener: (event: Event) => void) => () => void,
): EventChannel<Event> {
  return eventChannel<Event>(emit => listen(emit), buffers.expanding());
}
