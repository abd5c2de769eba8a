import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';
import { useReturnTo } from './useReturnTo';

import { layout, palette, size } from '../../Theme';
import { styles } from './ScreenStyle';

import { Icon } from '../../Components/Icon';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';

const LOOKS = {
  run: { icon: 'record-circle-outline', colour: palette.danger, backgroundColor: palette.dangerTint },
  session: { icon: 'broadcast', colour: palette.deepAccent, backgroundColor: palette.tint },
} as const;

interface Props {
  kind: keyof typeof LOOKS;
  text: string;
  experimentId: string;
}

function WayBack({ kind, text, experimentId }: Props): ReactElement {
  const { t } = useWords();
  const open = useReturnTo(experimentId);
  const { icon, colour, backgroundColor } = LOOKS[kind];
  return (
    <Tappable aria-label={`${t('common.open')}: ${text}`} onPress={open} style={[styles.ongoing, { backgroundColor }]}>
      <Icon name={icon} size={size.inlineIcon} colour={colour} />
      <Txt kind="small" style={layout.fill}>
        {text}
      </Txt>
      <Txt tone="accent">{t('common.open')}</Txt>
    </Tappable>
  );
}

/** Tells of a run or a session on the screens that do not show it, and leads back to it. */
export function OngoingBar(): ReactElement | null {
  const { t } = useWords();
  const { name, params } = useRoute();
  const phase = useAppSelector(state => state.recording.phase);
  const recordedId = useAppSelector(state => state.recording.experimentId);
  const session = useAppSelector(state => state.session.current);

  const collects = name === 'LiveCollection' || name === 'Player';
  const shownId = params && 'experimentId' in params ? params.experimentId : undefined;
  if (phase !== 'idle' && recordedId && !(collects && shownId === recordedId)) {
    return (
      <WayBack kind="run" text={t(phase === 'armed' ? 'live.armed' : 'home.recording')} experimentId={recordedId} />
    );
  }
  if (!session || session.ending || name === 'ShareSession') return null;
  const { role, code, participantCount, experimentId } = session;
  if (shownId === experimentId && (collects || role === 'guest')) return null;
  const text =
    role === 'host' ? t('session.hosting', { code, joined: participantCount }) : t('session.title', { code });
  return <WayBack kind="session" text={text} experimentId={experimentId} />;
}
