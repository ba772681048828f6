import { FakeStorage } from '@/dev/storage.fake';

function writeKeys(storage, keys) {
  return Promise.allSettled(keys.map((key) => storage.setItem(key, 'value')));
}

test('failNextWrite rejects exactly one write', async () => {
  const storage = new FakeStorage();
  storage.failNextWrite();

  const results = await writeKeys(storage, ['first', 'second']);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('failWritesAfter stores nothing after the allowed writes', async () => {
  const storage = new FakeStorage();
  await writeKeys(storage, ['first']);
  storage.failWritesAfter(1);

  await writeKeys(storage, ['second', 'third', 'fourth']);

  expect(await storage.getAllKeys()).toEqual(['first', 'second']);
});

test('failNextRead rejects one read of the given key only', async () => {
  const storage = new FakeStorage();
  storage.failNextRead('second');

  const results = await Promise.allSettled(
    ['first', 'second', 'second'].map((key) => storage.getItem(key)),
  );

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
