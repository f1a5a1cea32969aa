export interface Device {
  uuid(): string;
  /** Such as "GB". */
  region(): string | null;
  uses24HourClock(): boolean;
  /** Resolves to how the text left: through the share sheet, or onto the clipboard. */
  share(text: string): Promise<'shared' | 'copied'>;
}
