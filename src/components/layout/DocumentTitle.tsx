export interface Props {
  title: string;
}

/** Only a browser has a tab to name. */
export const DocumentTitle = (_: Props) => null;
