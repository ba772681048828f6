import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { Flame } from '@/components/artwork/Flame';
import { AuthorizationBanner } from '@/components/AuthorizationBanner';
import { AppPyramid } from '@/components/home/AppPyramid';
import { LivesBanner } from '@/components/home/LivesBanner';
import { NoAppsMessage } from '@/components/home/NoAppsMessage';
import { RestrictionBanner } from '@/components/home/RestrictionBanner';
import { StatusBanners } from '@/components/home/StatusBanners';
import { LinkRow } from '@/components/LinkRow';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { colors } from '@/constants/colors';
import { getTierName } from '@/domain/focusFire';
import {
  selectFocusFire,
  selectHasLives,
  selectHasLockedApps,
  selectIsAuthorized,
  selectRestriction,
} from '@/store/selectors';

import type { TabScreenProps } from './routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { level, tierName } = useSelector(selectFocusFire);
  const hasLives = useSelector(selectHasLives);
  const hasLockedApps = useSelector(selectHasLockedApps);
  const isAuthorized = useSelector(selectIsAuthorized);
  const restriction = useSelector(selectRestriction);

  function openAppPicker(): void {
    navigation.navigate('AppPicker');
  }

  return (
    <Screen
      glowColor={hasLives ? colors.accent : colors.glowNeutral}
      header={
        <TabHeader title="Thrice">
          <Pill
            artwork={<Flame tierName={getTierName(level)} size={20} />}
            label={tierName}
            detail={`Level ${level}`}
            accessibilityLabel={`Focus Fire: ${tierName}, level ${level}`}
            onPress={() => navigation.navigate('Stats')}
          />
        </TabHeader>
      }
    >
      <AuthorizationBanner onGranted={openAppPicker} />
      <StatusBanners onOpenSchedules={() => navigation.navigate('Schedules')} />
      <LivesBanner />
      {isAuthorized && restriction && (
        <RestrictionBanner
          restriction={restriction}
          onPress={() =>
            navigation.navigate(restriction.type === 'schedule' ? 'Schedules' : 'Focus')
          }
        />
      )}
      {hasLockedApps ? (
        <AppPyramid onUnlock={(token) => navigation.navigate('Unlock', { token })} />
      ) : (
        <NoAppsMessage onChooseApps={openAppPicker} />
      )}
      <LinkRow
        icon="thermometer"
        title="Are You Cooked?"
        subtitle="Five honest questions about today"
        onPress={() => navigation.navigate('CookedCheck')}
      />
    </Screen>
  );
}
