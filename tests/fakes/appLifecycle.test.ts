import { SAMPLE_PRODUCT } from '@/dev/billing.fake';
import { createFakeServices, terminateApp, uninstallApp } from '@/dev/fakeServices';

test('drops the timers of a terminated app', () => {
  const services = createFakeServices(new Date(0));
  const callback = jest.fn();
  services.clock.setTimer(new Date(1000), callback);

  terminateApp(services);
  services.clock.advance(1000);

  expect(callback).not.toHaveBeenCalled();
});

test('reports a notification that launched the app to its first listener', async () => {
  const { notifications } = createFakeServices(new Date(0));
  const listener = jest.fn();
  notifications.openNotification();

  notifications.onOpen(listener);
  await Promise.resolve();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps a purchase in the store after the app is uninstalled', async () => {
  const services = createFakeServices(new Date(0));
  await services.billing.purchase(SAMPLE_PRODUCT.id);

  await uninstallApp(services);

  expect(await services.billing.restore()).toMatchObject({ entitlement: { premium: true } });
});
