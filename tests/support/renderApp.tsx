import { act, cleanupAsync, render } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeServices, terminateApp, type FakeServices } from '@/dev/fakeServices';
import type { CollectionName, Collections } from '@/domain/records';
import { getStorageKey } from '@/store/persistence/format';
import { Repository } from '@/store/persistence/repository';

import { buildCollections, NOW } from './records';

/** Covers a screen transition, and is shorter than any toast. */
const TRANSITION_DURATION_MS = 100;

// Animations and toasts run on these timers. The product's time is `services.clock`.
jest.useFakeTimers({ doNotFake: ['performance', 'hrtime'] });

/** Runs `callback`, then waits for the store, the render and any screen transition. */
export async function runAndWait(callback: () => unknown = () => {}) {
  await act(async () => {
    await callback();
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

export async function closeApp(services: FakeServices) {
  await cleanupAsync();
  terminateApp(services);
}

/** Starts the app on `services`, closing a running one first. The default is a fresh install. */
export async function launchApp(services = createFakeServices(NOW), renderOptions = {}) {
  await closeApp(services);
  render(<App services={services} />, renderOptions);
  await runAndWait();
  return services;
}

/** Returns the services of an onboarded user with Glimpse, Loop and Chirp locked. */
export async function createOnboardedServices(overrides: Partial<Collections> = {}) {
  const services = createFakeServices(NOW);
  await services.screenTime.requestAuthorization();
  await services.notifications.requestPermission();
  await new Repository(services.storage).saveCollections(buildCollections(overrides));
  return services;
}

export async function launchOnboardedApp(overrides: Partial<Collections> = {}) {
  return launchApp(await createOnboardedServices(overrides));
}

export function advanceMinutes({ clock }: FakeServices, durationMin: number) {
  return runAndWait(() => clock.advance(durationMin * 60_000));
}

export function revokeAuthorization({ screenTime, device }: FakeServices) {
  return runAndWait(() => {
    screenTime.revokeAuthorization();
    device.setForeground(true);
  });
}

export function readStoredCollection({ storage }: FakeServices, name: CollectionName) {
  return JSON.parse(storage.values.get(getStorageKey(name))).data;
}
