import { StyleSheet } from 'react-native';

import { layout, space } from '../../Theme';

export const styles = StyleSheet.create({
  list: { ...layout.measure, flexGrow: 1, padding: space.m },
  owner: { ...layout.ruled, paddingBottom: space.s },
});
