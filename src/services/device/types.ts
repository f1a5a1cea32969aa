export interface Device {
  uuid(): string;
  /** Such as "GB". */
  region(): string | null;
  uses24HourClock(): boolean;
  /** True in a browser tab on an iPhone or iPad, where only a home screen app may notify. */
  needsHomeScreen(): boolean;
  /** Resolves to how the text left: through the share sheet, or onto the clipboard. */
  share(text: string): Promise<'shared' | 'copied'>;
}
