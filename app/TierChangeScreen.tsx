import type { ReactElement } from 'react';

import { AnimatedFlame } from '@/components/artwork/AnimatedFlame';
import { Celebration } from '@/components/artwork/Celebration';
import { Button } from '@/components/Button';
import { CenteredContent } from '@/components/CenteredContent';
import { Headline } from '@/components/Headline';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TierLadder } from '@/components/stats/TierLadder';
import { spacing } from '@/constants/spacing';
import { getTierColor } from '@/constants/tierArtwork';
import { getTierName } from '@/domain/focusFire';

import type { RootScreenProps } from './routes';

export function TierChangeScreen({
  navigation,
  route,
}: RootScreenProps<'TierChange'>): ReactElement {
  const { previousLevel, level } = route.params;
  const tierName = getTierName(level);
  const previousTierName = getTierName(previousLevel);
  const isGain = level > previousLevel;
  const flame = <AnimatedFlame tierName={tierName} size={170} />;
  const message = isGain
    ? `Up from ${previousTierName} to level ${level}. Keep a heart today to keep it burning.`
    : `Down from ${previousTierName} to level ${level}. Keep a heart today and it climbs again.`;

  return (
    <Screen
      header={<ScreenHeader title={isGain ? 'Your fire grew' : 'Your fire dropped'} />}
      glowColor={getTierColor(tierName)}
      footer={<Button label="Continue" onPress={navigation.goBack} />}
    >
      <CenteredContent gap={spacing.medium}>
        {isGain ? <Celebration color={getTierColor(tierName)}>{flame}</Celebration> : flame}
        <Headline title={tierName} size={64} message={message} />
      </CenteredContent>
      <TierLadder level={level} />
    </Screen>
  );
}
