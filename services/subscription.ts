/** Removes the listener, or cancels the timer, that returned it. */
export type Unsubscribe = () => void;
