import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Question } from '@/components/cookedCheck/Question';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getScore, QUESTION_COUNT } from '@/domain/cookedCheck';
import { useRunAction } from '@/hooks/useRunAction';
import { saveCookedCheck } from '@/store/actions/cookedCheck';

import type { RootScreenProps } from './routes';
import { useOpenCookedHistory } from './useOpenCookedHistory';

export function CookedCheckScreen({ navigation }: RootScreenProps<'CookedCheck'>): ReactElement {
  const runAction = useRunAction();
  const openHistory = useOpenCookedHistory();
  const [answers, setAnswers] = useState<boolean[]>([]);
  const isComplete = answers.length === QUESTION_COUNT;

  async function saveAnswers(allAnswers: boolean[]): Promise<void> {
    const isSaved = await runAction(saveCookedCheck(allAnswers));
    if (!navigation.isFocused()) return;
    if (isSaved) navigation.replace('CookedVerdict', { score: getScore(allAnswers) });
    else setAnswers(allAnswers.slice(0, -1));
  }

  function addAnswer(answer: boolean): void {
    if (isComplete) return;
    const nextAnswers = [...answers, answer];
    setAnswers(nextAnswers);
    if (nextAnswers.length === QUESTION_COUNT) void saveAnswers(nextAnswers);
  }

  return (
    <Screen
      stepIndex={answers.length}
      header={
        <ScreenHeader title="Are You Cooked?" onClose={navigation.goBack}>
          <IconButton icon="clock" accessibilityLabel="History" onPress={openHistory} />
        </ScreenHeader>
      }
      footer={
        <>
          <ButtonRow
            variant="secondary"
            actions={[
              { label: 'No', onPress: () => addAnswer(false) },
              { label: 'Yes', onPress: () => addAnswer(true) },
            ]}
          />
          <Button
            variant="plain"
            label="Back"
            isDisabled={answers.length === 0 || isComplete}
            onPress={() => setAnswers(answers.slice(0, -1))}
          />
        </>
      }
    >
      <Question questionIndex={Math.min(answers.length, QUESTION_COUNT - 1)} />
    </Screen>
  );
}
