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

const UNICODE_DIGIT = /\p{Nd}/u;

/** Returns `text` with each decimal digit of any script, such as "٤" or "４", as an ASCII digit. */
export function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    // Unicode encodes each script's digits as a contiguous run from 0 to 9.
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (UNICODE_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
    return String(offset % 10);
  });
}

/** Parses an unsigned decimal with a point, a comma or an Arabic separator. Returns NaN otherwise. */
export function parseDecimal(text: string): number {
  const asciiText = toAsciiDigits(text.normalize('NFKC')).replace(/[,٫]/, '.').trim();
  return /^(\d+\.?\d*|\.\d+)$/.test(asciiText) ? Number(asciiText) : NaN;
}
