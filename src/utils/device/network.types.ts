/** Calls the listener with the present state and each change, until the returned function is called. */
export type WatchNetwork = (listener: (online: boolean) => void) => () => void;
