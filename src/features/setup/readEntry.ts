import { type NameRole, parseRoster } from '@quorate/core';

/**
 * Whether a line entered as a name is one. A commission's name may hold commas, as in "Parks, Roads
 * and Water", so there only the user can tell.
 */
export function readEntry(role: NameRole, text: string): 'empty' | 'name' | 'list' | 'unclear' {
  if (text.trim() === '') return 'empty';
  if (role === 'commission') {
    if (/\S\s*[;|•]\s*\S/.test(text)) return 'list';
    return /,\s*\S/.test(text) ? 'unclear' : 'name';
  }
  const { members, commissions } = parseRoster(text);
  return members.length + commissions.length > 1 || /[,;]\s*\S/.test(text) ? 'list' : 'name';
}

/** Whether an edit only put a line break at the caret, or in place of the selection. */
export function isEnter(before: string, after: string): boolean {
  const [head = '', tail, ...more] = after.split('\n');
  if (tail === undefined || more.length > 0) return false;
  return before.startsWith(head) && before.slice(head.length).endsWith(tail);
}
