import { StyleSheet } from 'react-native';

import { space } from '../../Theme';

export const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.m, rowGap: space.s },
  field: { flexGrow: 1, flexBasis: 180 },
});
