import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  save: { minWidth: 160 },
});
