/** Returns the number of Unicode code points, so that a non-BMP character counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Returns `text` in NFC, trimmed, with each run of whitespace or control characters as a space. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}
