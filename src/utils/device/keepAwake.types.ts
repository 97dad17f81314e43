/** Keeps the screen from locking until the returned function is called. */
export type KeepAwake = () => () => void;
