import * as fc from 'fast-check';

import { serializeCollection } from '@/store/persistence/format';

const recordsArbitrary = fc.array(fc.record({ id: fc.string({ unit: 'grapheme' }) }), {
  maxLength: 4,
});

test.each([
  ['compact', 0],
  ['indented', 2],
])('equals a full serialization after any change to %s stored records', (_format, indentWidth) => {
  const property = fc.property(
    recordsArbitrary,
    recordsArbitrary,
    recordsArbitrary,
    (shared, removed, added) => {
      const previousData = [...shared, ...removed];
      const text = JSON.stringify({ version: 1, data: previousData }, null, indentWidth);
      const data = [...shared, ...added];

      expect(serializeCollection(data, { data: previousData, text })).toBe(
        JSON.stringify({ version: 1, data }),
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
