/** The latest different items, newest first. */
export const withLatest = <Item>(
  items: Item[],
  latest: Item,
  most: number,
  keyOf: (item: Item) => string,
) => [latest, ...items.filter((item) => keyOf(item) !== keyOf(latest))].slice(0, most);
