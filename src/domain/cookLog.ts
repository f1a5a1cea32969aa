export interface CookLog {
  id: string;
  /** Its place among all the entries ever written in its log book, from 1. */
  number: number;
  recipeId: string;
  servings: number;
  note: string;
  /** A file name, because the folder's path can change when the app is updated. */
  photoPath: string | null;
  frameId: string | null;
  createdAt: string;
}

export interface Frame {
  id: string;
  name: string;
  overlayAsset: string;
}
