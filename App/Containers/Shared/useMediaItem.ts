import { useQuery } from '@tanstack/react-query';

import { useServices } from '../Root/ServicesContext';

import { Fault, phraseOf, type Phrase } from '../../Models/Fault';
import type { MediaItem } from '../../Models/MediaItem';
import type { Media } from '../../Services/Media/Media';

export interface Showable {
  item: MediaItem;
  uri: string;
  /** Absent if this device cannot decode the first frame. */
  still?: string;
}

/** In a shared session, a tile may arrive before its picture. */
const LOOK_AGAIN_MS = 500;

async function showableOf(media: Media, mediaId: string): Promise<Showable> {
  const item = await media.get(mediaId);
  if (!item) throw new Fault('media.missing');
  return { item, uri: await media.uriOf(item), still: await media.stillUriOf(item).catch(() => undefined) };
}

/** An item with its addresses, or why it cannot be shown. Undefined while it loads. */
export function useMediaItem(mediaId: string): Showable | Phrase | undefined {
  const { media } = useServices();
  return useQuery({
    queryKey: ['media', mediaId],
    queryFn: () => showableOf(media, mediaId).catch(phraseOf),
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data && 'key' in state.data ? LOOK_AGAIN_MS : false),
  }).data;
}
