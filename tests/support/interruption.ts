import type { FakeServices } from '@/dev/fakeServices';

/** The Screen Time methods that `syncScreenTime` calls. */
export const SYNC_METHOD_NAMES = [
  'applyLocks',
  'scheduleRelock',
  'lift',
  'endUnlock',
  'publishFocusSession',
  'publishSchedules',
  'publishLives',
] as const;

/** The storage and Screen Time methods whose effect outlives the process. */
const EFFECT_METHODS = new Set<string | symbol>([
  'setItem',
  'removeItem',
  'requestAuthorization',
  ...SYNC_METHOD_NAMES,
  'clearAll',
]);

/**
 * Wraps `services` for one process. After `stopAfter(effectCount)` more effects, no call settles,
 * so no `catch` or `finally` block runs, as when iOS kills the process.
 */
export function createInterruptibleProcess(services: FakeServices) {
  let remainingEffectCount = Infinity;

  function interceptEffects<Service extends object>(service: Service) {
    return new Proxy(service, {
      get:
        (target, methodName) =>
        (...args: unknown[]) => {
          if (EFFECT_METHODS.has(methodName)) remainingEffectCount -= 1;
          if (remainingEffectCount < 0) return new Promise(() => {});
          return Reflect.apply(Reflect.get(target, methodName) as () => unknown, target, args);
        },
    });
  }

  return {
    services: {
      ...services,
      storage: interceptEffects(services.storage),
      screenTime: interceptEffects(services.screenTime),
    },
    stopAfter(effectCount: number) {
      remainingEffectCount = effectCount;
    },
  };
}
