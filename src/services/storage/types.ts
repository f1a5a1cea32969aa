/** Each write is atomic. Any call may reject, a write above all when storage is full. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Runs `task` while no other browser tab holds this lock, and after all that its holders wrote. */
  lock<Value>(name: string, task: () => Promise<Value>): Promise<Value>;
  /** Reports writes by another browser tab. Returns a function that unsubscribes. */
  onOutsideChange(listener: (key: string) => void): () => void;
  /** The page is being left: reads and writes still finish, but the lock will never come. */
  onClosing(listener: () => void): void;
}
