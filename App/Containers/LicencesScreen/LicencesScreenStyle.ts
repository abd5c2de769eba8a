import { StyleSheet } from 'react-native';

import { layout, space } from '../../Theme';

export const styles = StyleSheet.create({
  list: { ...layout.measure, padding: space.m },
  thanks: { paddingBottom: space.s },
});
