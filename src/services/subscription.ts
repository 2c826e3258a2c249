/** Removes the listener that a `subscribeTo…` method added. */
export type Unsubscribe = () => void;
