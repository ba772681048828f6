import Feather from '@expo/vector-icons/Feather';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import { getSampleApp, SAMPLE_APPS_AND_WEBSITES } from '../../sampleApps';
import { SampleAppIcon } from '../SampleAppIcon';
import { ControlGroup } from './ControlGroup';
import type { ControlsProps } from './controlsProps';

const COLLAPSED_APP_COUNT = 6;
const ICON_SIZE = 40;

export function SampleAppControls({ controller, state }: ControlsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { lockedAppIds, shieldedAppIds } = state;
  const allIds = SAMPLE_APPS_AND_WEBSITES.map((app) => app.id);
  const idsWithLockedFirst = [...new Set([...lockedAppIds, ...shieldedAppIds, ...allIds])];
  const visibleIds = isExpanded
    ? idsWithLockedFirst
    : idsWithLockedFirst.slice(0, COLLAPSED_APP_COUNT);

  return (
    <ControlGroup title="Open an app" status={`${shieldedAppIds.length} shielded`}>
      {visibleIds.map(getSampleApp).map((app) => (
        <Touchable
          key={app.id}
          aria-label={`Open ${app.name}`}
          onPress={() => controller.openSampleApp(app.id)}
          style={styles.tile}
        >
          <SampleAppIcon app={app} size={ICON_SIZE} />
          {shieldedAppIds.includes(app.id) && (
            <View style={styles.badge}>
              <Feather name="lock" size={10} color={colors.label} />
            </View>
          )}
          <Text numberOfLines={1} style={styles.name}>
            {app.name}
          </Text>
        </Touchable>
      ))}
      <Touchable
        aria-label="All apps"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.tile}
      >
        <View style={styles.expandIcon}>
          <Feather
            name={isExpanded ? 'chevron-up' : 'more-horizontal'}
            size={20}
            color={colors.label}
          />
        </View>
        <Text style={styles.name}>{isExpanded ? 'Fewer' : 'All apps'}</Text>
      </Touchable>
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  tile: { width: '12.5%', alignItems: 'center', gap: spacing.tiny },
  name: { ...typography.footnote, fontSize: 10, color: colors.labelSecondary },
  badge: {
    position: 'absolute',
    top: 25,
    left: '60%',
    padding: spacing.tiny,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  expandIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
});
