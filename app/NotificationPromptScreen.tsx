import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CenteredContent } from '@/components/CenteredContent';
import { FeatureList } from '@/components/FeatureList';
import { Headline } from '@/components/Headline';
import { IconBadge } from '@/components/IconBadge';
import type { RowProps } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useRunAction } from '@/hooks/useRunAction';
import { requestNotificationPermission } from '@/store/actions/permissions';

import type { RootScreenProps } from './routes';

const NOTIFICATION_USES: RowProps[] = [
  {
    icon: 'corner-up-left',
    title: 'A way back to Thrice',
    subtitle: 'The button on a locked app sends one. Tap it to come here and unlock.',
  },
  { icon: 'clock', title: 'A one-minute warning', subtitle: 'Before an open app locks again.' },
  {
    icon: 'crosshair',
    title: 'The end of a focus session',
    subtitle: 'So you never have to check.',
  },
];

export function NotificationPromptScreen({
  navigation,
}: RootScreenProps<'NotificationPrompt'>): ReactElement {
  const runAction = useRunAction();
  const closeScreen = useCloseScreen();

  async function requestPermission(): Promise<void> {
    await runAction(requestNotificationPermission());
    closeScreen();
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Allow notifications" onPress={requestPermission} />
          <Button variant="plain" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      <CenteredContent>
        <IconBadge name="bell" shape="circle" />
        <Headline
          title="Locked in."
          size={56}
          message="One last thing. Thrice sends three kinds of notification, and nothing else."
        />
        <FeatureList features={NOTIFICATION_USES} />
      </CenteredContent>
    </Screen>
  );
}
