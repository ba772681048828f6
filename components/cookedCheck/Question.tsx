import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';

import { AppText } from '../AppText';
import { CenteredContent } from '../CenteredContent';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { StepIndicator } from '../StepIndicator';

const QUESTIONS: { icon: IconName; text: string }[] = [
  { icon: 'sunrise', text: 'Did you unlock within 5 minutes of waking?' },
  { icon: 'repeat', text: 'Did you open an app without knowing why?' },
  { icon: 'coffee', text: 'Did you scroll through a meal or a conversation?' },
  { icon: 'clock', text: 'Did a quick check turn into 20 minutes?' },
  { icon: 'check-square', text: 'Did you put something off to stay on your phone?' },
];

interface QuestionProps {
  questionIndex: number;
}

export function Question({ questionIndex }: QuestionProps): ReactElement | null {
  const question = QUESTIONS[questionIndex];
  useScreenReaderMessage(question?.text);

  if (!question) return null;
  return (
    <>
      <StepIndicator stepIndex={questionIndex} stepCount={QUESTIONS.length} />
      <CenteredContent>
        <IconBadge name={question.icon} shape="circle" />
        <View style={styles.text}>
          <AppText variant="overline" color={colors.labelTertiary} align="center">
            {`Question ${questionIndex + 1} of ${QUESTIONS.length}`}
          </AppText>
          <AppText accessibilityRole="header" variant="title" align="center">
            {question.text}
          </AppText>
        </View>
      </CenteredContent>
    </>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 296, gap: spacing.small },
});
