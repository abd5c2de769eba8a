import type { ReactElement } from 'react';
import { useDates } from '../../Helpers/useDates';
import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';

import { palette, size, space } from '../../Theme';
import { styles } from './ShareSessionScreenStyle';

import type { LiveSession } from '../../Models/Session';

import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Notice } from '../../Components/Notice';
import { Txt } from '../../Components/Txt';

const OPEN_TO_NETWORK = 'KYMO_HOST=0.0.0.0';
/** The widest code, WWWWWW with its spacing, in font sizes. */
const CODE_WIDTH = 6.3;

/** The code, the link and the QR code, as large as the window allows. */
export function Invitation({
  code,
  joinUrl,
  expiresAt,
}: { code: string } & NonNullable<LiveSession['invitation']>): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const { width, height, wide, board } = useLayout();
  const serverAddress = useAppSelector(state => state.account.serverAddress);
  const link = joinUrl ?? `${serverAddress}/join/${code}`;
  const room = (wide ? width - size.sidePanel : Math.min(width, size.measure)) - 4 * space.m;
  const fontSize = Math.min(room / CODE_WIDTH, height / 6);

  return (
    <>
      {joinUrl === null && <Notice tone="caution" text={t('shareSession.loopback', { option: OPEN_TO_NETWORK })} />}
      <View style={styles.invitation}>
        <Txt centred kind={board ? 'large' : wide ? 'heading' : 'body'} style={styles.address}>
          {t('shareSession.goTo', { address: link.slice(0, link.lastIndexOf('/')) })}
        </Txt>
        <View
          accessible
          role="group"
          aria-label={`${t('joinSession.code')}: ${[...code].join(' ')}`}
          style={styles.code}
        >
          <Txt
            selectable
            figures
            centred
            kind="large"
            allowFontScaling={false}
            style={{ fontSize, letterSpacing: fontSize / 14 }}
          >
            {code}
          </Txt>
        </View>
        {joinUrl !== null && (
          <View accessible role="img" aria-label={t('shareSession.qrCode')}>
            <QRCode
              value={joinUrl}
              size={Math.min(room, Math.max(160, height * 0.36))}
              color={palette.ink}
              quietZone={space.m}
            />
          </View>
        )}
        <View style={styles.address}>
          <Txt selectable figures centred kind="small" tone="accent">
            {link}
          </Txt>
          <Txt centred kind="small" tone="muted">
            {t('shareSession.expires', { time: dates.dayAndTime(expiresAt) })}
          </Txt>
        </View>
      </View>
    </>
  );
}
