import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { getChallengeSequence } from '@/domain/challenge';
import type { ChallengeType } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { redrawChallengeType } from '@/store/actions/settings';
import { selectSettings } from '@/store/selectors';
import { playHaptic } from '@/utils/haptics';

import { Button } from '../Button';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { StepIndicator } from '../StepIndicator';
import { ArithmeticChallenge } from './ArithmeticChallenge';
import { HoldChallenge } from './HoldChallenge';
import { PhraseChallenge } from './PhraseChallenge';

const HARD_CHALLENGE_COUNT = 3;

interface ChallengeFlowProps {
  title: string;
  submitLabel: string;
  cancelLabel: string;
  /** Requires this phrase instead of a drawn challenge. */
  fixedPhrase?: string;
  /** Three challenges in a row, with a harder phrase, instead of one. */
  isHard?: boolean;
  /** Called once, with the type of the last challenge. */
  onPass: (challengeType: ChallengeType) => Promise<void>;
  onCancel: () => void;
}

export function ChallengeFlow({
  title,
  submitLabel,
  cancelLabel,
  fixedPhrase,
  isHard = false,
  onPass,
  onCancel,
}: ChallengeFlowProps): ReactElement {
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const storedType = useSelector(selectSettings).challengeType;
  const [types] = useState(
    getChallengeSequence(fixedPhrase ? 'phrase' : storedType, isHard ? HARD_CHALLENGE_COUNT : 1),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const [hasScreenReader, setHasScreenReader] = useState(false);
  const isFinishedRef = useRef(false);

  useEffect(() => {
    void device.isScreenReaderEnabled().then(setHasScreenReader);
  }, [device]);

  // A screen reader intercepts touches, which makes a long hold unreliable.
  const type = hasScreenReader && types[stepIndex] === 'hold' ? 'math' : types[stepIndex];
  const isLastStep = stepIndex === types.length - 1;

  async function handlePass(passedType: ChallengeType): Promise<void> {
    if (isFinishedRef.current) return;
    playHaptic('success');
    if (!isLastStep) {
      setStepIndex(stepIndex + 1);
      return;
    }
    isFinishedRef.current = true;
    await onPass(passedType);
    // A failed redraw only repeats the type, so it must not report the passed action as failed.
    if (!fixedPhrase) await dispatch(redrawChallengeType()).catch(() => undefined);
  }

  function handleCancel(): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    onCancel();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onClose={handleCancel} />}
      footer={<Button variant="secondary" label={cancelLabel} onPress={handleCancel} />}
    >
      {isHard && <StepIndicator stepIndex={stepIndex} stepCount={types.length} />}
      {type === 'hold' && <HoldChallenge onPass={() => handlePass('hold')} />}
      {type === 'math' && <ArithmeticChallenge key={stepIndex} onPass={() => handlePass('math')} />}
      {type === 'phrase' && (
        <PhraseChallenge
          fixedPhrase={fixedPhrase}
          isHard={isHard}
          submitLabel={isLastStep ? submitLabel : 'Next'}
          onPass={() => handlePass('phrase')}
        />
      )}
    </Screen>
  );
}
