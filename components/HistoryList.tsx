import type { ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';

interface HistoryListProps {
  rowCount: number;
  /** Index 0 is the newest row. Rows are built on demand, so ten years cost the same as one day. */
  renderRow: (index: number) => ReactElement | undefined;
  header?: ReactElement;
}

export function HistoryList({ rowCount, renderRow, header }: HistoryListProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.small;
  return (
    <VirtualizedList<number>
      data={rowCount}
      getItemCount={() => rowCount}
      getItem={(_data, index) => index}
      keyExtractor={String}
      renderItem={({ index }) => <View style={styles.row}>{renderRow(index)}</View>}
      initialNumToRender={12}
      windowSize={5}
      indicatorStyle="white"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.medium },
  row: { paddingBottom: spacing.small },
});
