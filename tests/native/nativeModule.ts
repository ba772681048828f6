/** Returns an error as Expo rejects with it. */
export function createNativeError(code) {
  return Object.assign(new Error('native message'), { code });
}

/** Returns the event members of a native module, and `emit` to send an event. */
export function createNativeEvents() {
  const listeners = new Map();
  return {
    addListener: (eventName, listener) => {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    emit: (eventName, event) => listeners.get(eventName)?.(event),
  };
}
