import { fireEvent, screen } from '@testing-library/react-native';

import { APP_A, buildSettings, getTimeToday } from '../support/records';
import { advanceMinutes, launchOnboardedApp, runAndWait } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getPhrase,
  getProblemText,
  holdButton,
  pressButtons,
  PROBLEM_PATTERN,
  typeText,
} from '../support/userActions';

async function startChallenge(challengeType, { hasScreenReader = false } = {}) {
  const services = await launchOnboardedApp({ settings: buildSettings({ challengeType }) });
  services.device.setScreenReaderEnabled(hasScreenReader);
  await pressButtons(/Glimpse/, 'Start challenge');
  return services;
}

describe('phrase', () => {
  test('unlocks when typed with leading and trailing spaces', async () => {
    const { screenTime } = await startChallenge('phrase');

    typeText(` ${getPhrase()}  `);
    await pressButtons('Unlock');

    expect(screenTime.isShielded(APP_A)).toBe(false);
  });

  test('rejects a pasted phrase', async () => {
    await startChallenge('phrase');

    fireEvent.changeText(screen.getByLabelText('Your text'), getPhrase());

    expect(screen.getByRole('alert')).toHaveTextContent(/Pasting doesn’t count/);
    expect(getButton('Unlock')).toBeDisabled();
  });

  test.each([
    ['letter case', (phrase) => phrase.toLowerCase(), /capital letters/],
    ['a double space', (phrase) => phrase.replace(' ', '  '), /a space that doesn’t belong/],
    ['a missing period', (phrase) => phrase.slice(0, -1), /last punctuation mark/],
    ['an emoji', (phrase) => `${phrase} 🙂`, /something extra/],
  ])('names %s as the cause of a mismatch', async (_description, changePhrase, expectedMessage) => {
    await startChallenge('phrase');

    typeText(changePhrase(getPhrase()));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('hold', () => {
  test('unlocks after 10 seconds', async () => {
    const services = await startChallenge('hold');

    await holdButton(services, 10);

    expect(services.screenTime.isShielded(APP_A)).toBe(false);
  });

  test('stops counting when released', async () => {
    const services = await startChallenge('hold');
    await holdButton(services, 9);

    fireEvent(getButton('Press and hold'), 'pressOut');
    await advanceMinutes(services, 1);

    expect(services.screenTime.isShielded(APP_A)).toBe(true);
  });

  test('restarts on the next press', async () => {
    const services = await startChallenge('hold');
    await holdButton(services, 9);

    fireEvent(getButton('Press and hold'), 'pressOut');
    await holdButton(services, 2);

    expect(getButton('Press and hold')).toHaveTextContent(/^8/);
  });

  test('restarts when the app leaves the foreground', async () => {
    const services = await startChallenge('hold');
    await holdButton(services, 9);

    await runAndWait(() => services.device.setForeground(false));
    await advanceMinutes(services, 1);

    expect(getButton('Press and hold')).toHaveTextContent(/^10/);
  });

  test('is not shortened by a clock change', async () => {
    const services = await startChallenge('hold');
    await holdButton(services, 1);

    await runAndWait(() => services.clock.setTime(getTimeToday('11:00')));

    expect(getButton('Press and hold')).toHaveTextContent(/^9/);
  });

  test('is replaced for a screen reader user', async () => {
    await startChallenge('hold', { hasScreenReader: true });

    expect(getHeading(PROBLEM_PATTERN)).toBeOnTheScreen();
  });
});

describe('arithmetic', () => {
  test('gives a new problem after a wrong answer', async () => {
    await startChallenge('math');
    const firstProblem = getProblemText();

    await pressButtons('1', 'Submit answer');

    expect(getProblemText()).not.toBe(firstProblem);
  });

  test('deletes the last digit', async () => {
    await startChallenge('math');

    await pressButtons('4', '2', 'Delete digit');

    expect(screen.getByLabelText('Your answer: 4')).toBeOnTheScreen();
  });
});
