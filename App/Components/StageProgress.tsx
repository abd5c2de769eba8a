import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useWords } from '../Helpers/useWords';

import { layout, palette, space } from '../Theme';

import { Notice } from './Notice';
import { Txt } from './Txt';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  error?: string;
  onRetry?: () => void;
}

/** One stage of long work. */
export function StageProgress({ label, share, error, onRetry }: Props): ReactElement {
  const { t } = useWords();
  const percent = Math.floor(share * 100);
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <Txt style={layout.fill}>{label}</Txt>
        <Txt figures tone="muted">
          {t('common.percent', { percent })}
        </Txt>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Bar
          progress={share}
          animated={false}
          width={null}
          height={space.s}
          borderWidth={0}
          color={error ? palette.danger : palette.deepAccent}
          unfilledColor={palette.hairline}
        />
      </View>
      {!!error && (
        <Notice tone="danger" text={error} action={onRetry && { label: t('common.retry'), onPress: onRetry }} />
      )}
    </View>
  );
}
