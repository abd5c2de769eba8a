import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';

import { Button } from '../Button';
import { StageProgress } from '../StageProgress';

export function WorkProgress({ share, onCancel }: { share: number; onCancel?: () => void }): ReactElement {
  const { t } = useWords();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <StageProgress label={t('analysis.working')} share={share} />
      </View>
      {onCancel && <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
}
