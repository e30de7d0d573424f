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

/** `index` must be greater than 0. */
export function moveItemUp<Item>(items: Item[], index: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(index - 1, 0, ...reorderedItems.splice(index, 1));
  return reorderedItems;
}
