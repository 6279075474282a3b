const CODE_FENCE = /^\s*(?:```|~~~)[\w-]*\s*$/;
const QUOTED_REPLY = /^(?: ?>)+ ?/;
const MARKDOWN_LINK = /\[([^[\]]+)\]\((?:https?|mailto):[^()\s]*\)/g;
const FOOTNOTE_REFERENCE = /(\p{Letter}) ?(?:[¹²³⁰⁴-⁹†‡]+|\[\d{1,2}\])/gu;
const HTML_LINE_BREAK = /<br ?\/?>/gi;
const HTML_EMPHASIS = /<(b|i|u|em|strong)>([^<]*)<\/\1>/gi;

/**
 * The ranges are geometric shapes, dingbat arrows and the symbol fonts of word processors. Without
 * its font, a bullet copied from Word is "o", "§", "Ø" or "ü", followed by a tab.
 */
const BULLET =
  /^\s*(?:[-–—•·‣→❖\u25a0-\u25ff\u2794-\u27be\uf020-\uf0ff]\ufe0f?\s*|[*+]\s+|[☐☑☒✓✔]\ufe0f? +|[o§Øü]\t)/;
const TASK_CHECKBOX = /^\[[ x]\] /i;
const NUMBER =
  /^\s*(?:\(?\d{1,3}(?:\.\d{1,2})*(?:[.)°/]+(?!\d)| ?[-–] )|[a-z]\)|[IVX]{1,4}\.\s)\s*/;
const HEADING = /^#{1,6} +(?=[^\t,;|])|^\*{1,2}(?=[^*]+\*{1,2}\s*$)/;

/** Removes the Markdown, HTML, email and footnote syntax that does not affect a line's depth. */
export function removeInlineMarkup(text: string): string {
  return text
    .replace(QUOTED_REPLY, '')
    .replace(CODE_FENCE, '')
    .replace(MARKDOWN_LINK, '$1')
    .replaceAll('mailto:', '')
    .replace(FOOTNOTE_REFERENCE, '$1')
    .replace(HTML_EMPHASIS, '$2')
    .replace(HTML_LINE_BREAK, ';')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&amp;', '&');
}

/** Removes a line's heading syntax, bullet or number. */
export function removeLineMarkers(text: string): string {
  return text
    .replace(HEADING, '')
    .replace(BULLET, '')
    .replace(TASK_CHECKBOX, '')
    .replace(NUMBER, '')
    .replaceAll('**', '');
}

const isListItem = (text: string): boolean => BULLET.test(text) || NUMBER.test(text);

/** All dashes count as one bullet, because autocorrection replaces only some hyphens. */
function getBullet(text: string): string | undefined {
  return BULLET.exec(text)?.[0].trim().replace(/[–—]/, '-');
}

/**
 * A copied list often loses its indentation. Its first bullet still marks headings if it recurs
 * within one unbroken list, and each time is followed by an item of another style.
 */
export function findHeadingBullet(texts: readonly string[]): string | undefined {
  const firstBullet = getBullet(texts.find(isListItem) ?? '');
  if (firstBullet === undefined) return undefined;
  const indexes = texts.flatMap((text, index) => (getBullet(text) === firstBullet ? [index] : []));
  const isOneList = texts.slice(indexes[0], indexes.at(-1)).every(isListItem);
  const hasSubitems = indexes
    .map((index) => texts[index + 1] ?? '')
    .every((text) => isListItem(text) && getBullet(text) !== firstBullet);
  return indexes.length > 1 && isOneList && hasSubitems ? firstBullet : undefined;
}

function getMarkerDepth(text: string, headingBullet: string | undefined): number {
  const bullet = getBullet(text);
  if (bullet === undefined) return NUMBER.test(text) ? 1 : 0;
  return bullet === headingBullet ? 0 : 2;
}

/** One level of indentation outweighs any marker. A Markdown heading has a depth of -1. */
export function getDepth(text: string, headingBullet: string | undefined): number {
  if (HEADING.test(text)) return -1;
  const margin = text.slice(0, text.length - text.trimStart().length);
  const indentLevel = Math.floor(margin.replaceAll('\t', '  ').length / 2);
  return indentLevel * 3 + getMarkerDepth(text, headingBullet);
}
