import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FocusCountdown } from '@/components/focus/FocusCountdown';
import { UnlockCountdown } from '@/components/home/UnlockCountdown';

import { buildFocusSession, buildUnlock } from '../support/records';
import {
  advanceMinutes,
  createOnboardedServices,
  launchApp,
  runAndWait,
} from '../support/renderApp';
import { openTab } from '../support/userActions';

async function launchProfiledApp(tabName: string, collections = {}) {
  const onCommit = jest.fn();
  const services = await launchApp(await createOnboardedServices(collections), {
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        {children}
      </Profiler>
    ),
  });
  await openTab(tabName);
  onCommit.mockClear();
  return { services, onCommit };
}

/** An element's props object is replaced whenever its owner renders it again. */
function getPropsObjects(root) {
  return root.findAll(() => true).map((element) => element.props);
}

test.each(['Home', 'Schedules', 'Stats'])('an idle %s causes no React commit', async (tabName) => {
  const { services, onCommit } = await launchProfiledApp(tabName);

  await advanceMinutes(services, 600);

  expect(onCommit).not.toHaveBeenCalled();
});

test('an idle Home causes no storage write', async () => {
  const { services } = await launchProfiledApp('Home');
  const initialWriteCount = services.storage.writeCount;

  await advanceMinutes(services, 600);

  expect(services.storage.writeCount).toBe(initialWriteCount);
});

test.each([
  ['Home', 1],
  ['Stats', 0],
])('a second of an unlock with %s focused causes %i commits', async (tabName, expectedCount) => {
  const { services, onCommit } = await launchProfiledApp(tabName, { unlocks: [buildUnlock()] });

  await runAndWait(() => services.clock.advance(1000));

  expect(onCommit).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['Home', UnlockCountdown, { unlocks: [buildUnlock()] }],
  ['Focus', FocusCountdown, { focusSessions: [buildFocusSession()] }],
])('a tick on %s renders only the countdown', async (tabName, Countdown, collections) => {
  const { services } = await launchProfiledApp(tabName, collections);
  const initialProps = new Set(getPropsObjects(screen.UNSAFE_root));
  const countRenderedElements = (root) =>
    getPropsObjects(root).filter((props) => !initialProps.has(props)).length;

  await runAndWait(() => services.clock.advance(1000));

  const countdownCount = countRenderedElements(screen.UNSAFE_getByType(Countdown));
  expect(countdownCount).toBeGreaterThan(0);
  expect(countRenderedElements(screen.UNSAFE_root)).toBe(countdownCount);
});
