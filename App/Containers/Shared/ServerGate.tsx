import { type ReactElement, type ReactNode, useState } from 'react';
import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';

import { MARK_SIZE, styles } from './ServerGateStyle';

import { View } from 'react-native';
import { KymoMark } from '../../Assets/Images/KymoMark';
import { Button } from '../../Components/Button';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';
import { ServerDialog } from './ServerDialog';

interface Props {
  children: ReactNode;
  /** Shown with or without a server. */
  shortcut?: ReactNode;
}

/** A form that needs a server, under Kymo's mark. It asks for a server if there is none, and else names it. */
export function ServerGate({ children, shortcut }: Props): ReactElement {
  const { t } = useWords();
  const { short } = useLayout();
  const address = useAppSelector(state => state.account.serverAddress);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <View style={styles.column}>
      {!short && (
        <View style={styles.mark}>
          <KymoMark size={MARK_SIZE} />
        </View>
      )}
      {address === null ? (
        <>
          <Txt centred>{t('serverChoice.purpose')}</Txt>
          <Button label={t('serverChoice.choose')} onPress={() => setChoosing(true)} />
        </>
      ) : (
        children
      )}
      {shortcut}
      {address !== null && (
        <Row
          icon="server-network"
          title={t('serverChoice.title')}
          subtitle={address}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && <ServerDialog onClose={() => setChoosing(false)} />}
    </View>
  );
}
