import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { getVerdict, QUESTION_COUNT, VERDICTS } from '@/domain/cookedCheck';

import { AppText } from '../AppText';
import { CenteredContent } from '../CenteredContent';
import { DisplayText } from '../DisplayText';
import { Headline } from '../Headline';
import { ProgressRing } from '../ProgressRing';
import { VERDICT_DESCRIPTIONS } from './verdicts';

interface VerdictSummaryProps {
  score: number;
}

export function VerdictSummary({ score }: VerdictSummaryProps): ReactElement {
  const verdict = getVerdict(score);
  const { label, color, message } = VERDICT_DESCRIPTIONS[verdict];

  return (
    <CenteredContent gap={28}>
      <ProgressRing size={180} strokeWidth={10} progress={score / QUESTION_COUNT} color={color}>
        <View
          accessible
          accessibilityLabel={`Score ${score} of ${QUESTION_COUNT}`}
          style={styles.score}
        >
          <DisplayText size={72}>{score}</DisplayText>
          <DisplayText size={40} color={colors.labelTertiary}>{`/${QUESTION_COUNT}`}</DisplayText>
        </View>
      </ProgressRing>
      <Headline title={label} size={76} message={message} />
      <View aria-hidden style={styles.scale}>
        {VERDICTS.map((option) => (
          <View key={option} style={styles.step}>
            <View
              style={[
                styles.bar,
                { backgroundColor: VERDICT_DESCRIPTIONS[option].color },
                option !== verdict && styles.inactiveBar,
              ]}
            />
            <AppText
              variant="footnote"
              color={option === verdict ? colors.label : colors.labelTertiary}
              align="center"
              isCompact
            >
              {VERDICT_DESCRIPTIONS[option].label}
            </AppText>
          </View>
        ))}
      </View>
    </CenteredContent>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'baseline' },
  scale: { alignSelf: 'stretch', flexDirection: 'row', gap: 6 },
  step: { flex: 1, gap: spacing.small },
  bar: { height: 8, borderRadius: radius.full },
  inactiveBar: { opacity: 0.28 },
});
