import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';

import { phraseOf, type Phrase } from '../../Models/Fault';
import type { Activity, ActivitySource, Shelf } from '../../Models/LabActivity';
import { libraryActions } from '../../Stores/Library/Slice';

export interface ShelfState extends Shelf {
  loading: boolean;
  failure: Phrase | null;
  retry: () => void;
}

const NONE: Activity[] = [];
const CATALOGUE_FRESH_MS = 60_000;

/** Only the open tab is read, so the server hears nothing until Online is chosen. */
export function useShelf(source: ActivitySource): ShelfState {
  const { activities } = useServices();
  const dispatch = useAppDispatch();
  const { mine, listFailure } = useAppSelector(state => state.library);
  const server = useAppSelector(state => state.account.serverAddress);

  const preloaded = useQuery({
    queryKey: ['activities', 'preloaded'],
    queryFn: activities.preloaded,
    staleTime: Infinity,
    enabled: source === 'preloaded',
  });
  const cached = useQuery({
    queryKey: ['activities', 'cached', server],
    queryFn: activities.cached,
    enabled: source === 'online',
  });
  const downloaded = useQuery({
    queryKey: ['activities', 'online', server],
    queryFn: ({ signal }) => activities.download(signal),
    staleTime: CATALOGUE_FRESH_MS,
    enabled: source === 'online',
  });

  useEffect(() => {
    if (source === 'mine') dispatch(libraryActions.listRequested());
  }, [dispatch, source]);

  if (source === 'mine') {
    const retry = (): void => void dispatch(libraryActions.listRequested());
    return { activities: mine ?? NONE, refused: [], loading: !mine && !listFailure, failure: listFailure, retry };
  }
  const { data, error, isFetching, refetch } = source === 'online' ? downloaded : preloaded;
  return {
    activities: data?.activities ?? (source === 'online' ? cached.data : undefined) ?? NONE,
    refused: data?.refused ?? [],
    loading: isFetching,
    failure: error && !isFetching ? phraseOf(error) : null,
    retry: () => void refetch(),
  };
}
