import { REPOSITORY_DIRECTORY, runCommand } from './expoCli';

let linkedPackages;

beforeAll(() => {
  const parameters = ['resolve', '--platform', 'apple', '--json'];
  const output = runCommand(REPOSITORY_DIRECTORY, 'expo-modules-autolinking', parameters);
  linkedPackages = JSON.parse(output).modules;
});

test.each([
  ['screen-time', 'ThriceScreenTime', 'ThriceScreenTimeModule'],
  ['billing', 'ThriceBilling', 'ThriceBillingModule'],
])('links modules/%s', (directory, podName, className) => {
  expect(linkedPackages.find(({ packageName }) => packageName === directory)).toMatchObject({
    pods: [{ podName }],
    modules: [{ class: className }],
  });
});
