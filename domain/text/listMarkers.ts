const EMPHASIS_MARKER = /\*/g;
const LEADING_SYMBOLS = /^[-–—•·●○▪◦>|\s]+/;
/** Requires punctuation, so that the figures of "4 cheese pizza" and "3 - 12 years" are retained. */
const NUMBERING = /^\(?\d{1,3}(?:[.):]-?| [-–|] |- )(?!\d)\s*/;

/** Removes the bullet, numbering and chat emphasis from one line of a pasted list. */
export function removeListMarkers(line: string): string {
  return line
    .replace(EMPHASIS_MARKER, '')
    .replace(LEADING_SYMBOLS, '')
    .replace(NUMBERING, '')
    .replace(LEADING_SYMBOLS, '')
    .trim();
}
