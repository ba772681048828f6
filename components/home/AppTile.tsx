import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { LockedEntry, Token, Unlock } from '@/domain/records';
import { isPendingRemoval } from '@/domain/selection';
import { isWebsiteToken } from '@/domain/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { UnlockCountdown } from './UnlockCountdown';

/** Extends the button over the name below it. */
const NAME_HIT_SLOP = { bottom: 26, left: 5, right: 5 };

interface AppTileProps {
  entry: LockedEntry;
  /** The active unlock, when it is this app's. */
  unlock: Unlock | null;
  /** The length of the pyramid's widest row. */
  columnCount: number;
  isDimmed: boolean;
  isAuthorized: boolean;
  onPress: (token: Token) => void;
}

function getTileSizes(columnCount: number): { iconSize: number; fontSize: number } {
  if (columnCount <= 4) return { iconSize: 62, fontSize: 12 };
  return columnCount === 5 ? { iconSize: 52, fontSize: 11 } : { iconSize: 44, fontSize: 10 };
}

// React Compiler does not memoize the items of a list, and the pyramid has up to 100.
export const AppTile = memo(function AppTile({
  entry,
  unlock,
  columnCount,
  isDimmed,
  isAuthorized,
  onPress,
}: AppTileProps): ReactElement {
  const { AppIcon, AppName } = useServices();
  const { token } = entry;
  const { iconSize, fontSize } = getTileSizes(columnCount);
  const nameId = useId();
  const isLocked = isAuthorized && !unlock;
  const lockLabel = isLocked ? 'Locked' : 'Unlocked';

  return (
    <View collapsable={false} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
      <Touchable
        accessibilityLabel={isWebsiteToken(token) ? 'The website named next' : 'The app named next'}
        aria-labelledby={nameId}
        aria-valuetext={isPendingRemoval(entry) ? `${lockLabel}, leaving your list` : lockLabel}
        disabled={!isAuthorized}
        hitSlop={NAME_HIT_SLOP}
        onPress={() => onPress(token)}
        style={[styles.icon, { width: iconSize, height: iconSize }]}
      >
        <View style={isDimmed && !unlock && styles.dimmed}>
          <AppIcon token={token} size={unlock ? iconSize * 0.68 : iconSize} />
        </View>
        {isLocked && (
          <View style={[styles.badge, { padding: iconSize * 0.07 }]}>
            <Icon name="lock" size={Math.round(iconSize * 0.19)} color={colors.label} />
          </View>
        )}
      </Touchable>
      {/* Outside the button: VoiceOver can read the system-drawn name only as its own element. */}
      <View nativeID={nameId} style={styles.name}>
        <AppName
          token={token}
          fontSize={fontSize}
          color={unlock ? colors.success : colors.labelSecondary}
          align="center"
        />
      </View>
      {unlock && <UnlockCountdown unlock={unlock} iconSize={iconSize} />}
      {!unlock && isPendingRemoval(entry) && (
        <AppText variant="footnote" color={colors.warning} isCompact>
          Leaving
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: 1 },
  icon: { alignItems: 'center', justifyContent: 'center', marginBottom: 9 },
  name: { alignSelf: 'stretch', pointerEvents: 'none' },
  dimmed: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
});
