import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { getMeanScore, getTrend, QUESTION_COUNT, TREND_CHECK_COUNT } from '@/domain/cookedCheck';
import type { CookedCheck } from '@/domain/records';
import { formatCount } from '@/utils/formatCount';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { VERDICT_DESCRIPTIONS } from './verdicts';

const TREND_LABELS = {
  improving: 'Cooling down',
  steady: 'Holding steady',
  worsening: 'Heating up',
};
const POINT_HEIGHT = 16;
const MIN_BAR_HEIGHT = 8;

interface TrendChartProps {
  checks: CookedCheck[];
}

export function TrendChart({ checks }: TrendChartProps): ReactElement {
  const recentChecks = checks.slice(-TREND_CHECK_COUNT);
  const trend = getTrend(recentChecks);
  const meanScore = getMeanScore(recentChecks).toFixed(1);

  return (
    <Card>
      <CardHeader title="Your trend" detail={trend ? TREND_LABELS[trend] : 'Too early to tell'} />
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`Scores, oldest first: ${recentChecks.map((check) => check.score).join(', ')}`}
        style={styles.chart}
      >
        {Array.from({ length: TREND_CHECK_COUNT }, (_, index) => {
          const check = recentChecks[index];
          const barStyle = check && {
            height: MIN_BAR_HEIGHT + check.score * POINT_HEIGHT,
            backgroundColor: VERDICT_DESCRIPTIONS[check.verdict].color,
          };
          return (
            <View key={index} style={styles.track}>
              <View style={[styles.bar, barStyle]} />
            </View>
          );
        })}
      </View>
      <AppText variant="caption" color={colors.labelSecondary}>
        {`Average ${meanScore} over ${formatCount(recentChecks.length, 'check')}. Lower is better.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: MIN_BAR_HEIGHT + QUESTION_COUNT * POINT_HEIGHT, flexDirection: 'row', gap: 6 },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: 5,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { borderRadius: 5 },
});
