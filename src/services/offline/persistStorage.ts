/** A phone keeps an app's data until the app is removed. */
export function persistStorage(): void {}
