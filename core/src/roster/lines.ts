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
const QUOTED_REPLY = /^(?: ?>)+ ?/;
const BULLET = /^\s*(?:[-–—•·●○◦▪■‣►➢→\uf0a7\uf0b7]\s*|[*+]\s+|o\t)/;
const NUMBER =
  /^\s*(?:\(?\d{1,3}(?:\.\d{1,2})*(?:[.)°/]+(?!\d)| ?[-–] )|[a-z]\)|[IVX]{1,4}\.\s)\s*/;
const HEADING = /^#{1,6} +(?=[^\t,;|])|^\*{1,2}(?=[^*]+\*{1,2}\s*$)/;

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
    .replace(/« ?| ?»|[“”]/g, '"')
    .replace(QUOTED_REPLY, '');
}

function withoutMarkup(text: string): Pick<Line, 'text' | 'depth'> {
  const margin = text.slice(0, text.length - text.trimStart().length);
  const indent = Math.floor(margin.replace(/\t/g, '  ').length / 2);
  const marker = BULLET.test(text) ? 2 : Number(NUMBER.test(text));
  return {
    text: text.replace(HEADING, '').replace(BULLET, '').replace(NUMBER, '').replace(/\*\*/g, ''),
    depth: HEADING.test(text) ? -1 : indent * 3 + marker,
  };
}

export function readLines(rawLines: readonly string[]): Line[] {
  const lines: Line[] = [];
  rawLines.map(plainCharacters).forEach((text, index) => {
    if (RULED_OR_EMPTY.test(text)) return;
    const afterBlank = lines[lines.length - 1]?.number !== index;
    lines.push({ number: index + 1, afterBlank, ...withoutMarkup(text) });
  });
  return lines;
}

/** "Finance: Léa, Marc" as its two sides. The colon of a time or a link parts nothing. */
export function splitAtColon(text: string): [label: string, rest: string] | null {
  const [, label, rest = ''] = /^([^:;\t|]+)\t?:(?!\/\/|\d\d\b)(.*)$/.exec(text.trim()) ?? [];
  return label ? [label.trim(), rest.trim()] : null;
}
