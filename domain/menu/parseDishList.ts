import { removeListMarkers } from '@/domain/text/listMarkers';
import type { Dish } from '@/schemas/event';
import { cleanParagraph } from '@/schemas/text';

export type ParsedDish = Omit<Dish, 'id'>;

const COLUMN_SEPARATOR = /(\S) *\t[\t ]*(?=\S)/g;
const DESCRIPTION_SEPARATOR = /: | [-–—|] /;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;

function parseDishLine(line: string): ParsedDish {
  const separator = DESCRIPTION_SEPARATOR.exec(line);
  if (!separator) return { name: line, description: null };
  return {
    name: line.slice(0, separator.index).trim(),
    description: line.slice(separator.index + separator[0].length),
  };
}

/** Parses one dish per line. A colon, a spaced dash or a tab starts its description. */
export function parseDishList(text: string): ParsedDish[] {
  return cleanParagraph(text.replace(COLUMN_SEPARATOR, '$1 | '))
    .split('\n')
    .map(removeListMarkers)
    .filter((line) => LETTER_OR_DIGIT.test(line))
    .map(parseDishLine);
}
