// No compiler sees both sides of the bridge, so these tests compare the names in the sources.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BILLING_ERROR_CODES } from '@/services/billing';
import { SCREEN_TIME_ERROR_CODES } from '@/services/screenTime';

function findNames(modulePath, pattern) {
  const source = readFileSync(path.join(__dirname, '../../modules', modulePath), 'utf8');
  const names = Array.from(source.matchAll(pattern), (match) => match[1]);
  if (names.length === 0) throw new Error(`pattern ${pattern} has no match in ${modulePath}`);
  return names.sort();
}

describe.each([
  ['screen-time/index.ts', 'screen-time/ios/App/ThriceScreenTimeModule.swift'],
  ['billing/index.ts', 'billing/ios/ThriceBillingModule.swift'],
])('%s', (typeScriptPath, swiftPath) => {
  test.each([
    ['module', /requireNativeModule<\w+>\('(\w+)'/g, /\bName\("(\w+)"/g],
    ['function', /^ {2}(?!addListener|return)(\w+)\(/gm, /AsyncFunction\("(\w+)"/g],
    ['event', /eventName: '(\w+)'/g, /Events\("(\w+)"/g],
  ])('has the %s names that Swift defines', (_, typeScriptPattern, swiftPattern) => {
    expect(findNames(typeScriptPath, typeScriptPattern)).toEqual(
      findNames(swiftPath, swiftPattern),
    );
  });
});

test.each([
  ['view', /'(\w+View)'/g, /\bView\((\w+)\.self/g],
  ['prop', /^ {2}(\w+): /gm, /Prop\("(\w+)"/g],
])(
  'screen-time/views.ts has the %s names that Swift defines',
  (_, typeScriptPattern, swiftPattern) => {
    expect(findNames('screen-time/views.ts', typeScriptPattern)).toEqual(
      findNames('screen-time/ios/App/ThriceScreenTimeModule.swift', swiftPattern),
    );
  },
);

test.each([
  ['screen-time/ios/Shared/Core/LockError.swift', SCREEN_TIME_ERROR_CODES],
  ['billing/ios/BillingError.swift', BILLING_ERROR_CODES],
])('%s has the error codes of its service', (swiftPath, expectedCodes) => {
  expect(findNames(swiftPath, /^ +case (\w+)$/gm)).toEqual([...expectedCodes].sort());
});
