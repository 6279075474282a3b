import { withoutInvisibles } from './text';

/** Letters that Unicode does not decompose, though readers see a ligature or an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ς: 'σ',
};
const FUSED_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const APOSTROPHE = /[‘’‛′`´ʹʻʼʽ]/g;
const ACCENTED_LETTER = /([\p{Script=Latin}\p{Script=Greek}])\p{Mark}+/gu;
const GAP = /[\s\p{Dash}]/gu;

/**
 * What is left of a name without case, Latin and Greek accents, ligatures, kinds of apostrophe,
 * invisible characters, spaces and hyphens. Two names with one key are the same name.
 */
export function nameKey(name: string): string {
  return withoutInvisibles(name)
    .replace(APOSTROPHE, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(FUSED_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(GAP, '')
    .replace(ACCENTED_LETTER, '$1')
    .normalize('NFC');
}

export function sameName(a: string, b: string): boolean {
  return nameKey(a) === nameKey(b);
}

/** The items whose name contains the query, judged as names are. */
export function searchByName<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
  query: string
): T[] {
  const wanted = nameKey(query);
  return items.filter((item) => wanted === '' || nameKey(nameOf(item)).includes(wanted));
}

const collatorsByLocale = new Map<string, Intl.Collator>();

/** Cached, because constructing a collator costs more than sorting a short list. */
function getCollator(locale: string): Intl.Collator {
  const collator = collatorsByLocale.get(locale) ?? new Intl.Collator(locale, { numeric: true });
  collatorsByLocale.set(locale, collator);
  return collator;
}

export function sortByName<T>(
  items: readonly T[],
  getName: (item: T) => string,
  locale: string
): T[] {
  const { compare } = getCollator(locale);
  return [...items].sort((a, b) => compare(getName(a), getName(b)));
}
