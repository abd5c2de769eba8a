import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../../Helpers/useWords';

import type { PageEditing } from './usePageEditing';

import { layout, size } from '../../../Theme';
import { styles } from './PageEditorStyle';

import { MAX_PAGES } from '../../../../contracts/limits';
import { withoutResponses } from '../../../Models/Assessment';
import { copyPages, inserted } from '../../../Models/Page';

import { Icon } from '../../../Components/Icon';
import { NameDialog } from '../../../Components/NameDialog';
import { PopupMenu, type MenuItem } from '../../../Components/PopupMenu';
import { Txt } from '../../../Components/Txt';

/** The open page's name, which opens what can be done to the page. All of it can be undone, so nothing asks first. */
export function PageMenu({
  editing: { pages, pageIndex, setPages, editPage },
}: {
  editing: PageEditing;
}): ReactElement {
  const { t } = useWords();
  const [renaming, setRenaming] = useState(false);
  const page = pages[pageIndex];
  const others = pages.filter(other => other !== page);
  const name = t('builder.page', { number: pageIndex + 1 });

  function duplicate(): void {
    const [copy] = withoutResponses(copyPages([page], page.experimentId));
    setPages(inserted(pages, pageIndex + 1, copy));
  }

  const items: MenuItem[] = [
    { label: t('common.rename'), icon: 'pencil-outline', onSelect: () => setRenaming(true) },
    {
      label: t('builder.moveEarlier'),
      icon: 'chevron-left',
      disabled: pageIndex === 0,
      onSelect: () => setPages(inserted(others, pageIndex - 1, page)),
    },
    {
      label: t('builder.moveLater'),
      icon: 'chevron-right',
      disabled: pageIndex === others.length,
      onSelect: () => setPages(inserted(others, pageIndex + 1, page)),
    },
    {
      label: t('builder.duplicatePage'),
      icon: 'content-copy',
      disabled: pages.length >= MAX_PAGES,
      onSelect: duplicate,
    },
    {
      label: t('builder.deletePage'),
      icon: 'delete-outline',
      danger: true,
      disabled: others.length === 0,
      onSelect: () => setPages(others),
    },
  ];

  return (
    <View style={styles.pageName}>
      <PopupMenu
        label={t('common.optionsFor', { name: `${name} ${page.title}`.trim() })}
        items={items}
        triggerStyle={styles.pageTrigger}
      >
        <Txt kind="strong">{name}</Txt>
        {!!page.title && (
          <Txt numberOfLines={1} style={layout.shrink}>
            {page.title}
          </Txt>
        )}
        <Icon name="chevron-down" size={size.inlineIcon} />
      </PopupMenu>
      {renaming && (
        <NameDialog
          title={name}
          initial={page.title}
          onSave={title => editPage({ title })}
          onClose={() => setRenaming(false)}
        />
      )}
    </View>
  );
}
