import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { spacing } from '@/constants/spacing';
import { useOverlay } from '@/context/OverlayContext';
import type { Token } from '@/domain/records';
import type { RootState } from '@/store/createAppStore';
import {
  selectActiveUnlock,
  selectHasLives,
  selectIsAuthorized,
  selectRestriction,
  selectSelection,
  selectUnlockViolation,
} from '@/store/selectors';
import { getPyramidRows } from '@/utils/pyramid';

import { AppTile } from './AppTile';
import { TileSheet } from './TileSheet';

const MAX_CELL_WIDTH = 80;

interface AppPyramidProps {
  onUnlock: (token: Token) => void;
}

export function AppPyramid({ onUnlock }: AppPyramidProps): ReactElement {
  const { entries } = useSelector(selectSelection);
  const unlock = useSelector(selectActiveUnlock);
  const isAuthorized = useSelector(selectIsAuthorized);
  const isRestricted = useSelector(selectRestriction) !== null;
  const hasLives = useSelector(selectHasLives);
  const store = useStore<RootState>();
  const { showSheet, closeToast } = useOverlay();

  function handleTilePress(token: Token): void {
    // The outcome of the previous unlock would read as this app's.
    closeToast();
    if (selectUnlockViolation(store.getState(), token)) showSheet(<TileSheet token={token} />);
    else onUnlock(token);
  }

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
              isAuthorized={isAuthorized}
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
