import { removeListMarkers } from '@/domain/text/listMarkers';
import { cleanLine } from '@/schemas/text';

export type ListedOption = { label: string; price: string };

const LINE_BREAK = /[\n\r\v\u0085\u2028\u2029]/;
/** A comma before a digit is a decimal separator. */
const INLINE_SEPARATOR = /[;\t]|,(?!\d)/;
const LABEL_AND_PRICE =
  /^(.*?[^\s:(–—-])[\s:(–—-]{1,4}(\p{Sc} ?\d[\d.,]{0,12}|\d[\d.,]{0,12} ?\p{Sc})\)?$/u;

/** Splits `text` into one entry a line, or at commas, semicolons and tabs if it has one line. */
export function splitOptionList(text: string): string[] {
  const list = text.trim();
  return list
    .split(LINE_BREAK.test(list) ? LINE_BREAK : INLINE_SEPARATOR)
    .filter((entry) => entry.trim() !== '');
}

/** Drops the items whose label is empty, repeated or in `existingLabels`, ignoring case. */
export function removeDuplicateLabels<Item extends { label: string }>(
  items: Item[],
  existingLabels: string[] = [],
): Item[] {
  const seenLabels = new Set(
    ['', ...existingLabels].map((label) => cleanLine(label).toLowerCase()),
  );
  return items.filter(({ label }) => {
    const isNew = !seenLabels.has(label.toLowerCase());
    seenLabels.add(label.toLowerCase());
    return isNew;
  });
}

/** Parses one entry of `splitOptionList`. A final amount with a currency symbol is the price. */
export function parseOptionEntry(entry: string): ListedOption {
  const content = removeListMarkers(cleanLine(entry));
  const [, label = content, price = ''] = LABEL_AND_PRICE.exec(content) ?? [];
  return { label, price };
}
