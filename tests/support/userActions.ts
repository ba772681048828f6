import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakeServices';

import { runAndWait } from './renderApp';

type Name = string | RegExp;

export const PROBLEM_PATTERN = /^(\d+) (plus|minus) (\d+)$/;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('header', { name });
}

export function getHearts(filledCount: number) {
  return screen.getByRole('image', { name: `${filledCount} of 3 hearts` });
}

export function pressControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  return runAndWait(() => void fireEvent.press(control));
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl('button', name);
}

export function openTab(name: string) {
  return pressButtons(new RegExp(`^${name}, tab`));
}

export function runAccessibilityAction(element, actionName: string) {
  return runAndWait(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function adjustControl(name: string, stepCount: number) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex += 1) {
    await runAccessibilityAction(screen.getByRole('adjustable', { name }), actionName);
  }
}

export async function pickApps(services: FakeServices, sampleAppIds: string[]) {
  services.screenTime.setPickerResult(sampleAppIds);
  await pressButtons('Choose apps');
}

export function getProblemText() {
  return screen.getByLabelText(PROBLEM_PATTERN).props.accessibilityLabel;
}

export async function typeCorrectAnswer() {
  const [, left, operator, right] = PROBLEM_PATTERN.exec(getProblemText());
  await pressButtons(...String(Number(left) + (operator === 'plus' ? 1 : -1) * Number(right)));
}

export async function solveArithmetic() {
  await typeCorrectAnswer();
  await pressButtons('Submit answer');
}

export function getPhrase(): string {
  return screen.getByLabelText(/^Phrase: /).props.accessibilityLabel.replace('Phrase: ', '');
}

export function typeText(text: string) {
  const input = screen.getByLabelText('Your text');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(input, text.slice(0, length));
  }
}

export function typeName(name: string) {
  return runAndWait(() => fireEvent.changeText(screen.getByLabelText('Name'), name));
}

export async function holdButton({ clock }: FakeServices, durationSec: number) {
  fireEvent(getButton('Press and hold'), 'pressIn');
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    await runAndWait(() => clock.advance(1000));
  }
}

/** Requires the stored challenge type to be `math`, as it is in `buildSettings`. */
export async function unlockGlimpse() {
  await pressButtons(/Glimpse/);
  await pressControl('radio', '5 minutes');
  await pressButtons('Start challenge');
  await solveArithmetic();
}
