import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { FocusSession } from '@/domain/records';
import { getLockedTokens } from '@/domain/selection';
import { countTokens } from '@/domain/tokens';
import { selectIsAuthorized, selectSelection } from '@/store/selectors';
import { formatTokenCounts } from '@/utils/formatCount';

import { AppIconStrip } from '../AppIconStrip';
import { AppText } from '../AppText';
import { AuthorizationBanner } from '../AuthorizationBanner';
import { Button } from '../Button';
import { Card } from '../Card';
import { CenteredContent } from '../CenteredContent';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { TabHeader } from '../TabHeader';
import { DIFFICULTY_DESCRIPTIONS } from './difficulties';
import { FocusCountdown } from './FocusCountdown';

interface RunningFocusProps {
  session: FocusSession;
  onChooseApps: () => void;
  onCancel: () => void;
}

export function RunningFocus({ session, onChooseApps, onCancel }: RunningFocusProps): ReactElement {
  const isAuthorized = useSelector(selectIsAuthorized);
  const tokens = getLockedTokens(useSelector(selectSelection));
  const { icon, title, subtitle } = DIFFICULTY_DESCRIPTIONS[session.difficulty];

  return (
    <Screen
      header={
        <TabHeader title="Focus">
          <Pill icon={icon} label={title} />
        </TabHeader>
      }
      footer={
        session.difficulty === 'deep' ? (
          <Card>
            <Row icon={icon} title={subtitle} subtitle="Put the phone down. You’ve got this." />
          </Card>
        ) : (
          <Button
            variant="secondary"
            label="Cancel"
            isDisabled={!isAuthorized}
            onPress={onCancel}
          />
        )
      }
    >
      <AuthorizationBanner onGranted={onChooseApps} />
      <CenteredContent gap={32}>
        <FocusCountdown session={session} />
        {isAuthorized && tokens.length > 0 && (
          <View style={styles.apps}>
            <AppIconStrip tokens={tokens} />
            <AppText variant="caption" color={colors.labelSecondary}>
              {`${formatTokenCounts(countTokens(tokens))} ${tokens.length === 1 ? 'stays' : 'stay'} locked`}
            </AppText>
          </View>
        )}
        {isAuthorized && tokens.length === 0 && (
          <Button label="Choose apps to lock" onPress={onChooseApps} />
        )}
      </CenteredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  apps: { alignItems: 'center', gap: spacing.medium },
});
