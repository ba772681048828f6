import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { drawArithmeticProblem } from '@/domain/arithmetic';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';
import { useShake } from '@/hooks/useShake';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CenteredContent } from '../CenteredContent';
import { DisplayText } from '../DisplayText';
import { ErrorText } from '../ErrorText';
import { Keypad } from './Keypad';

const MAX_ANSWER_LENGTH = 3;
const OPERATORS = { '+': { symbol: '+', name: 'plus' }, '-': { symbol: '−', name: 'minus' } };

interface ArithmeticChallengeProps {
  onPass: () => void;
}

export function ArithmeticChallenge({ onPass }: ArithmeticChallengeProps): ReactElement {
  const { getRandomNumber } = useServices();
  const [problem, setProblem] = useState(() => drawArithmeticProblem(getRandomNumber));
  const [typedAnswer, setTypedAnswer] = useState('');
  const [isAnswerWrong, setIsAnswerWrong] = useState(false);
  const { shakeStyle, startShake } = useShake();
  const { leftOperand, rightOperand } = problem;
  const operator = OPERATORS[problem.operator];
  const problemLabel = `${leftOperand} ${operator.name} ${rightOperand}`;
  useScreenReaderMessage(`Solve ${problemLabel}`);

  function appendDigit(digit: string): void {
    setIsAnswerWrong(false);
    setTypedAnswer((answer) => (answer + digit).slice(0, MAX_ANSWER_LENGTH));
  }

  function submitAnswer(): void {
    if (Number(typedAnswer) === problem.answer) {
      onPass();
      return;
    }
    startShake();
    setIsAnswerWrong(true);
    setTypedAnswer('');
    setProblem(drawArithmeticProblem(getRandomNumber));
  }

  return (
    <>
      <CenteredContent gap={spacing.small}>
        <AppText variant="overline" color={colors.labelOverGlow} isCompact>
          Solve it in your head
        </AppText>
        <DisplayText accessibilityRole="header" accessibilityLabel={problemLabel} size={92}>
          {`${leftOperand} ${operator.symbol} ${rightOperand}`}
        </DisplayText>
        <Animated.View style={shakeStyle}>
          <Card
            isHighlighted
            accessible
            accessibilityLabel={`Your answer: ${typedAnswer || 'empty'}`}
            style={styles.answer}
          >
            <DisplayText size={48}>{typedAnswer}</DisplayText>
            <View style={styles.cursor} />
          </Card>
        </Animated.View>
        <View style={styles.error}>
          <ErrorText
            align="center"
            message={isAnswerWrong ? 'Not quite. Here’s a new one.' : null}
          />
        </View>
      </CenteredContent>
      <Keypad
        onDigit={appendDigit}
        onDelete={() => setTypedAnswer((answer) => answer.slice(0, -1))}
        onSubmit={submitAnswer}
        canSubmit={typedAnswer !== ''}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answer: {
    width: 150,
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 0,
  },
  cursor: { width: 14, height: 4, marginTop: 32, backgroundColor: colors.accentText },
  error: { minHeight: 18 },
});
