import { findHeadingBullet, getDepth, removeInlineMarkup, removeLineMarkers } from './markup';

/** A line that holds something, without its bullet, number or markup. */
export interface Line {
  number: number;
  text: string;
  /** Greater for a line that is indented or bulleted under another, and below 0 for a heading. */
  depth: number;
  afterBlank: boolean;
}

const UNPRINTABLE =
  /(?!\t)[\p{Control}\p{Surrogate}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;
const RULED_OR_EMPTY = /^[\s\-–—_=*+|:;,."~#]*$/;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);
}

export function printable(text: string): string {
  return text.replace(UNPRINTABLE, '');
}

function plainCharacters(raw: string): string {
  return printable(raw)
    .replace(/[^\S\t]/g, ' ')
    .replace(/[，；：（）]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[、،]/g, ',')
    .replace(/« ?| ?»|[“”]/g, '"');
}

export function readLines(rawLines: readonly string[]): Line[] {
  const filledLines = rawLines
    .map((raw, index) => ({ number: index + 1, text: removeInlineMarkup(plainCharacters(raw)) }))
    .filter(({ text }) => !RULED_OR_EMPTY.test(text));
  const headingBullet = findHeadingBullet(filledLines.map(({ text }) => text));
  return filledLines.map(({ number, text }, index) => ({
    number,
    text: removeLineMarkers(text),
    depth: getDepth(text, headingBullet),
    afterBlank: filledLines[index - 1]?.number !== number - 1,
  }));
}

/** "Finance: Léa, Marc" as its two sides. The colon of a time or a link parts nothing. */
export function splitAtColon(text: string): [label: string, rest: string] | null {
  const [, label, rest = ''] = /^([^:;\t|]+)\t?:(?!\/\/|\d\d\b)(.*)$/.exec(text.trim()) ?? [];
  return label ? [label.trim(), rest.trim()] : null;
}
