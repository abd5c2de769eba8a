import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../Theme';

import { Button } from '../Button';
import { StageProgress } from '../StageProgress';

export function WorkProgress({ share, onCancel }: { share: number; onCancel?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <StageProgress label={t('analysis.working')} share={share} />
      </View>
      {onCancel && <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
}
