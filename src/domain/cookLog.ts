export interface CookLog {
  id: string;
  /** How many dishes had been logged with this one, on the device that logged it. */
  number: number;
  recipeId: string;
  servings: number;
  note: string;
  /** A file name, because the folder's path can change when the app is updated. */
  photoPath: string | null;
  frameId: string | null;
  createdAt: string;
}

export function newestFirst(a: CookLog, b: CookLog) {
  if (a.createdAt === b.createdAt) return b.number - a.number;
  return a.createdAt < b.createdAt ? 1 : -1;
}

const MOST_NOTE_LINES = 5;

/** A note as a card shows it: every word, but no blank lines and only its first few line breaks. */
export function compactNote(note: string) {
  const lines = note.split(/[\n\r\u2028\u2029]/).flatMap((line) => line.trim() || []);
  const rest = lines.splice(MOST_NOTE_LINES);
  return [lines.join('\n'), ...rest].join(' ');
}

export interface Frame {
  id: string;
  name: string;
  overlayAsset: string;
}
