import type { ReactElement, ReactNode } from 'react';

import { styles } from './CalibrationScreenStyle';

import { View } from 'react-native';
import { Spinner } from '../../Components/Spinner';
import { Txt } from '../../Components/Txt';

interface Props {
  label: string;
  /** Null until there is a reading. */
  value: string | null;
  children?: ReactNode;
}

export function Readout({ label, value, children }: Props): ReactElement {
  return (
    <View style={styles.readout}>
      <Txt centred tone="muted">
        {label}
      </Txt>
      <View style={styles.value}>
        {value === null ? (
          <Spinner />
        ) : (
          <Txt figures centred kind="large">
            {value}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}
