import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

export function RecordList<Entry extends { id: string }>(props: FlatListProps<Entry>): ReactNode {
  return <FlatList keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list} {...props} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, padding: space.page, paddingTop: space.sm },
});
