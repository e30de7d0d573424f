export function patchItem<Item>(
  items: Item[],
  index: number,
  fields: Partial<NoInfer<Item>>,
): Item[] {
  return items.map((item, itemIndex) =>
    itemIndex === index ? { ...item, ...fields } : item,
  );
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_item, itemIndex) => itemIndex !== index);
}

export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

export function replaceById<Item extends { id: string }>(
  items: Item[],
  replacement: Item,
): Item[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}
