import { createFakeServices } from '@/dev/fakeServices';
import { reloadOnTimeZoneChange } from '@/services/ios/timeZone';

import { NOW } from '../support/records';

function launchInNewYork() {
  const services = createFakeServices(NOW);
  const getTimeZone = jest.fn(() => 'America/New_York');
  const reloadApp = jest.fn(async () => {});
  reloadOnTimeZoneChange(services, getTimeZone, reloadApp);
  return { services, getTimeZone, reloadApp };
}

test.each([
  ['a return to the foreground', ({ device }) => device.setForeground(true)],
  ['a time change event', ({ clock }) => clock.setTime(NOW)],
])('reloads in a new time zone on %s', (_description, emitEvent) => {
  const { services, getTimeZone, reloadApp } = launchInNewYork();
  getTimeZone.mockReturnValue('Europe/Paris');

  emitEvent(services);

  expect(reloadApp).toHaveBeenCalled();
});

test('reloads once when both events report the same change', () => {
  const { services, getTimeZone, reloadApp } = launchInNewYork();
  getTimeZone.mockReturnValue('Europe/Paris');

  services.clock.setTime(NOW);
  services.device.setForeground(true);

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload in the same time zone', () => {
  const { services, reloadApp } = launchInNewYork();

  services.device.setForeground(true);

  expect(reloadApp).not.toHaveBeenCalled();
});
