/** One line of typed text as it is stored: composed, trimmed, with single spaces. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^\S\u00a0\u202f]+/g, ' ')
    .trim();
}

/** Several lines of typed text as they are stored. */
export function tidyLines(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Counts code points, as PostgreSQL does, so that an emoji is not two characters. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Drops what takes no room on a screen: zero-width spaces, soft hyphens, direction marks. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}
