import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Difficulty, FocusSession, Token } from '@/domain/records';
import type { ScheduleChange } from '@/domain/scheduleChange';

export type TabParamList = {
  Home: undefined;
  Focus: undefined;
  Schedules: undefined;
  Stats: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AppPicker: undefined;
  NotificationPrompt: undefined;
  Unlock: { token: Token };
  FocusExit: { difficulty: Difficulty };
  FocusComplete: { session: FocusSession };
  FocusHistory: undefined;
  ScheduleEditor: { scheduleId: string } | undefined;
  ScheduleChallenge: { change: ScheduleChange };
  /** `nextRoute` is the screen that the user asked for, opened after the purchase. */
  Upgrade: { nextRoute: 'ScheduleEditor' | 'CookedHistory' } | undefined;
  CookedCheck: undefined;
  CookedVerdict: { score: number };
  CookedHistory: undefined;
  TierChange: { previousLevel: number; level: number };
  DailyHistory: undefined;
  Diagnostics: undefined;
  Privacy: undefined;
  ResetChallenge: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
