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

export default function LicencesScreen(): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState<(typeof licences.works)[number] | null>(null);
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
        renderItem={({ item }) => <Row title={item.name} subtitle={item.licence} onPress={() => setOpen(item)} />}
      />
      {open && (
        <Dialog wide title={open.name} onCancel={() => setOpen(null)}>
          <Direction mirrored={false} tabIndex={0}>
            <Txt kind="small" selectable>
              {licences.texts[open.text]}
            </Txt>
          </Direction>
        </Dialog>
      )}
    </Screen>
  );
}
