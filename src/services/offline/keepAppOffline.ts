/** A phone has the app installed already. */
export function keepAppOffline(): void {}
