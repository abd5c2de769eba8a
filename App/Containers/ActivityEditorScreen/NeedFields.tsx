import type { ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import type { Authoring } from './useAuthoring';

import { palette, size } from '../../Theme';
import { styles } from './ActivityEditorScreenStyle';

import { MAX_COLUMNS } from '../../../contracts/limits';
import { needFor, withNeeds } from '../../Models/ActivityForm';
import type { Need } from '../../Models/Experiment';

import { FieldFrame } from '../../Components/FieldFrame';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { PopupMenu } from '../../Components/PopupMenu';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';

export function NeedFields({ form, offers, change, errorOf }: Authoring): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const { needs } = form;
  const setNeeds = (next: Need[]): void => change(withNeeds(form, next, offers));
  const items = offers
    .map(offer => ({ label: names.column(offer), onSelect: () => setNeeds([...needs, needFor(offer, needs)]) }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <FieldFrame label={t('author.needs')} error={errorOf('needs')}>
      {needs.map(need => (
        <Row
          key={need.id}
          icon="access-point"
          title={names.column(need)}
          trailing={
            <IconButton
              small
              icon="close"
              label={t('author.remove', { name: names.measurement(need.name) })}
              onPress={() => setNeeds(needs.filter(other => other !== need))}
            />
          }
        />
      ))}
      <PopupMenu
        label={t('author.addNeed')}
        items={items}
        disabled={needs.length >= MAX_COLUMNS}
        triggerStyle={styles.adder}
      >
        <Icon name="plus" size={size.inlineIcon} colour={palette.deepAccent} />
        <Txt tone="accent">{t('author.addNeed')}</Txt>
      </PopupMenu>
    </FieldFrame>
  );
}
