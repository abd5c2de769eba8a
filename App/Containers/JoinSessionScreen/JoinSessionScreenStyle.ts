import { StyleSheet } from 'react-native';

import { lettering, space } from '../../Theme';

export const styles = StyleSheet.create({
  code: { ...lettering.large, ...lettering.figures, letterSpacing: space.xs, textAlign: 'center' },
});
