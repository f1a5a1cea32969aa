/** Asks the browser not to clear the site when space is short or it has gone unvisited. */
export function persistStorage(): void {
  // There is no `storage` over plain HTTP. A refusal changes nothing, and the next visit asks again.
  navigator.storage?.persist().catch(() => {});
}
