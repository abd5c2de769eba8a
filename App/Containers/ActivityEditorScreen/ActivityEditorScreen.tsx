import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';

import type { ScreenProps } from '../Root/ScreenProps';
import { useServices } from '../Root/ServicesContext';

import { phraseOf } from '../../Models/Fault';

import { FailureMessage } from '../../Components/FailureMessage';
import { StateMessage } from '../../Components/StateMessage';
import { Screen } from '../Shared/Screen';
import { TabletOnly } from '../Shared/TabletOnly';
import { Editor } from './Editor';

export default function ActivityEditorScreen({
  route: { key, params = {} },
}: ScreenProps<'ActivityEditor'>): ReactElement {
  const { t } = useWords();
  const { activities } = useServices();
  const {
    data: draft,
    error,
    refetch,
  } = useQuery({
    queryKey: ['activities', 'draft', key, params],
    queryFn: () => activities.draft(params),
    staleTime: Infinity,
    gcTime: 0,
  });
  const title = t(params.activityId ? 'author.title' : 'library.newActivity');

  function body(): ReactElement {
    if (draft) return <Editor key={draft.activity.id} {...draft} />;
    if (!error) return <StateMessage />;
    return <FailureMessage failure={phraseOf(error)} onRetry={() => void refetch()} />;
  }

  return (
    <TabletOnly title={title}>
      <Screen title={title} body="fill">
        {body()}
      </Screen>
    </TabletOnly>
  );
}
