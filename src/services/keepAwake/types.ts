/** Keeps the screen on until the returned function is called. Calls may overlap. */
export type KeepAwake = () => () => void;
