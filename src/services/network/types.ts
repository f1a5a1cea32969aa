export interface Network {
  /**
   * Reports the state at the start and then each change. Online twice running means a new
   * connection, such as Wi-Fi after mobile data. Returns a function that unsubscribes.
   */
  watch(listener: (online: boolean) => void): () => void;
}
