import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { FocusSetup } from '@/components/focus/FocusSetup';
import { RunningFocus } from '@/components/focus/RunningFocus';
import { selectRunningFocusSession } from '@/store/selectors';

import type { TabScreenProps } from './routes';

export function FocusScreen({ navigation }: TabScreenProps<'Focus'>): ReactElement {
  const session = useSelector(selectRunningFocusSession);

  function openAppPicker(): void {
    navigation.navigate('AppPicker');
  }

  return session ? (
    <RunningFocus
      session={session}
      onChooseApps={openAppPicker}
      onCancel={() => navigation.navigate('FocusExit', { difficulty: session.difficulty })}
    />
  ) : (
    <FocusSetup
      onChooseApps={openAppPicker}
      onOpenHistory={() => navigation.navigate('FocusHistory')}
      onUpgrade={() => navigation.navigate('Upgrade')}
    />
  );
}
