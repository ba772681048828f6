import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { colors } from '@/constants/colors';
import { typography } from '@/constants/typography';
import { playHaptic } from '@/utils/haptics';

import { FocusScreen } from './FocusScreen';
import { HomeScreen } from './HomeScreen';
import type { RootScreenProps, TabParamList } from './routes';
import { SchedulesScreen } from './SchedulesScreen';
import { StatsScreen } from './StatsScreen';
import { useNotificationLink } from './useNotificationLink';
import { useOneTimeScreens } from './useOneTimeScreens';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'lock',
  Focus: 'crosshair',
  Schedules: 'calendar',
  Stats: 'bar-chart-2',
};

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactElement {
  const insets = useSafeAreaInsets();
  useNotificationLink(navigation);
  useOneTimeScreens(navigation);

  return (
    <Tab.Navigator
      backBehavior="none"
      screenListeners={{ tabPress: () => playHaptic('selection') }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.labelTertiary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.footnote,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} size={22} color={color} />,
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Focus" component={FocusScreen} />
      <Tab.Screen name="Schedules" component={SchedulesScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
}
