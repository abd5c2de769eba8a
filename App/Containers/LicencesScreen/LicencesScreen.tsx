import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { styles } from './LicencesScreenStyle';

import licences from '../../Assets/licences.json';

import { Dialog } from '../../Components/Dialog';
import { Direction } from '../../Components/Direction';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';
import { Screen } from '../Shared/Screen';

function WorkRow({ name, licence, text }: (typeof licences.works)[number]): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row title={name} subtitle={licence} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog wide title={name} onCancel={() => setOpen(false)}>
          <Direction mirrored={false} tabIndex={0}>
            <Txt kind="small" selectable>
              {licences.texts[text]}
            </Txt>
          </Direction>
        </Dialog>
      )}
    </>
  );
}

export default function LicencesScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Screen body="fill">
      <FlatList
        data={licences.works}
        keyExtractor={work => work.name}
        initialNumToRender={20}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Txt tone="muted" style={styles.thanks}>
            {t('licences.thanks')}
          </Txt>
        }
        renderItem={({ item }) => <WorkRow {...item} />}
      />
    </Screen>
  );
}
