import { nameKey } from '../names';
import { tidyLine } from '../text';
import { isRole } from './offices';
import { isNothing } from './vocabulary';

const ADDRESS = /.@.+\.|:\/\//;
const PHONE = /\+?\(?\d(?:[ .()-]{0,2}\d){8,14}/g;
const BRACKETED = /[([]([^()[\]]*)[)\]]/g;
const EDGE = ' -–—*_`,;:…';
const LETTER = /\p{Letter}/u;
const TIMESTAMP = /^\d[\d\s/.:+TZh-]*(?:[ap]m)?$/i;

/** Takes out mail addresses, links, phone numbers, and roles or counts in brackets. */
export function withoutAsides(text: string): string {
  return text
    .replace(/[^\s,;()]+/g, (word) => (word.length < 300 && ADDRESS.test(word) ? '' : word))
    .replace(PHONE, '')
    .replace(BRACKETED, (whole, inside: string) => {
      const remark = inside.replace(/^\d+ (?=memb)/, '').trim();
      return remark === '' || remark.split(/,| and | et /).every(isRole) ? '' : whole;
    });
}

/** A name without the quotes and punctuation around it. */
export function tidyName(text: string): string {
  const characters = [...tidyLine(text)];
  while (EDGE.includes(characters[characters.length - 1] ?? '?')) characters.pop();
  const name = characters.slice(characters.findIndex((one) => !EDGE.includes(one))).join('');
  return /^"?[^"]*"?$/.test(name) ? name.replace(/"/g, '').trim() : name;
}

/** False for numbers, dates, addresses, and words such as "none". */
export function isName(text: string): boolean {
  const rest = withoutAsides(text).trim();
  return LETTER.test(rest) && nameKey(rest) !== '' && !TIMESTAMP.test(rest) && !isNothing(rest);
}
