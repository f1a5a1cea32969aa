export * from './screens';

/** A phone has them in its bundle. */
export function useFetchLateScreens() {}
