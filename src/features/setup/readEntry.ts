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
