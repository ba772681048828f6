import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { Token } from '@/domain/records';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { CenteredContent } from '../CenteredContent';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DurationOptions } from './DurationOptions';
import { UnlockCost } from './UnlockCost';

interface DurationStepProps {
  token: Token;
  durationMin: number;
  onChangeDuration: (durationMin: number) => void;
  onStart: () => void;
  onCancel: () => void;
}

export function DurationStep({
  token,
  durationMin,
  onChangeDuration,
  onStart,
  onCancel,
}: DurationStepProps): ReactElement {
  const { AppIcon, AppName } = useServices();
  return (
    <Screen
      header={<ScreenHeader title="Unlock" onClose={onCancel} />}
      footer={
        <>
          <Button label="Start challenge" onPress={onStart} />
          <Button variant="secondary" label="Keep it locked" onPress={onCancel} />
        </>
      }
    >
      <CenteredContent gap={spacing.medium}>
        <AppIcon token={token} size={62} />
        <View style={styles.heading}>
          <AppName token={token} fontSize={28} color={colors.label} align="center" />
          <AppText color={colors.labelSecondary} align="center">
            How long do you need?
          </AppText>
        </View>
        <DurationOptions durationMin={durationMin} onChange={onChangeDuration} />
        <UnlockCost durationMin={durationMin} />
      </CenteredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', marginBottom: spacing.screenMargin },
});
