import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { spacing } from '@/constants/spacing';
import type { Token } from '@/domain/records';
import {
  selectActiveUnlock,
  selectIsAuthorized,
  selectRemainingLives,
  selectRestriction,
  selectSelection,
} from '@/store/selectors';
import { getPyramidRows } from '@/utils/pyramid';

import { AppTile } from './AppTile';
import { useTilePress } from './useTilePress';

const MAX_CELL_WIDTH = 80;

interface AppPyramidProps {
  onUnlock: (token: Token) => void;
}

export function AppPyramid({ onUnlock }: AppPyramidProps): ReactElement {
  const { entries } = useSelector(selectSelection);
  const unlock = useSelector(selectActiveUnlock);
  const isAuthorized = useSelector(selectIsAuthorized);
  const isRestricted = useSelector(selectRestriction) !== null;
  const hasLives = useSelector(selectRemainingLives) > 0;
  const handleTilePress = useTilePress(onUnlock);

  const rows = getPyramidRows(entries);
  const columnCount = Math.max(...rows.map((row) => row.length));

  return (
    <View style={[styles.pyramid, { maxWidth: columnCount * MAX_CELL_WIDTH }]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((entry) => (
            <AppTile
              key={entry.token}
              entry={entry}
              unlock={isAuthorized && unlock?.appToken === entry.token ? unlock : null}
              columnCount={columnCount}
              isDimmed={isRestricted || !hasLives}
              isDisabled={!isAuthorized}
              onPress={handleTilePress}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pyramid: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.cardPadding,
    paddingVertical: spacing.tiny,
  },
  row: { flexDirection: 'row', justifyContent: 'center' },
});
