import type { ViewProps } from 'react-native';

export interface TappableProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}
