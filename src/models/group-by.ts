export type Group<Item> = [Item, ...Item[]];

/** Groups in order of first appearance. */
export function groupBy<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): [Key, Group<Item>][] {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}
