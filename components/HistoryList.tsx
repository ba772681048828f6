import type { ReactElement } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';

import { spacing } from '@/constants/spacing';

interface HistoryListProps {
  rowCount: number;
  /** Index 0 is the newest row. Rows are built on demand, so ten years cost the same as one day. */
  renderRow: (index: number) => ReactElement | undefined;
  header?: ReactElement;
}

export function HistoryList({ rowCount, renderRow, header }: HistoryListProps): ReactElement {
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
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.medium },
  row: { paddingBottom: spacing.small },
});
