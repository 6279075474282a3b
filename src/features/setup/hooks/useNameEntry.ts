import { LIMITS, type NameRole, nextColour, tidyLine } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/services/ids';

import { judgeName, namesIn } from '../names';
import { isEnter, readEntry } from '../readEntry';
import { handOverList } from './usePastedList';
import { usePendingChanges } from './usePendingChanges';
import { useShownRoster } from './useShownRoster';

type Feedback =
  | { kind: 'added'; id: string; text: string }
  | { kind: 'error'; text: string }
  | { kind: 'oneOrSeveral' };

export interface NameEntry {
  role: NameRole;
  text: string;
  feedback: Feedback | null;
  change(text: string): void;
  /** Both are true when the field is left empty and the user stays on the screen. */
  submit(): boolean;
  addAsOne(): boolean;
  readAsList(): void;
}

const COUNTS = { member: 'members', commission: 'commissions' } as const;

/** The state of a field that adds a member or a commission at each Enter. */
export function useNameEntry(role: NameRole): NameEntry {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roster = useShownRoster();
  const { add } = usePendingChanges();
  const [text, setText] = useState('');
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  function show(next: string, news: Feedback | null = null): void {
    setText(next);
    setFeedback(news);
  }

  function readAsList(list = text): void {
    show('');
    handOverList(list, role, namesIn(roster));
    navigation.navigate('PasteRoster');
  }

  function addAsOne(): boolean {
    const name = tidyLine(text);
    const taken = namesIn(roster)[COUNTS[role]];
    const limit = LIMITS[COUNTS[role]];
    const error =
      taken.length >= limit
        ? t(`common.limits.${COUNTS[role]}`, { limit })
        : judgeName(role, name, taken);
    if (error) {
      setFeedback({ kind: 'error', text: error });
      return false;
    }
    const id = newId();
    const colour = nextColour(roster.commissions.map((commission) => commission.colour));
    add([
      role === 'member'
        ? { kind: role, member: { id, firstName: name, claimed: false } }
        : { kind: role, commission: { id, name, colour } },
    ]);
    show('', { kind: 'added', id, text: t('setup.added', { name }) });
    return true;
  }

  function submit(): boolean {
    const reading = readEntry(role, text);
    if (reading === 'name') return addAsOne();
    if (reading === 'list') readAsList();
    if (reading === 'unclear') setFeedback({ kind: 'oneOrSeveral' });
    return reading === 'empty';
  }

  function change(next: string): void {
    // In a browser Enter arrives as a line break, from every kind of keyboard.
    if (isEnter(text, next)) submit();
    else if (/[\t\r\n]/.test(next.trim())) readAsList(next);
    else show(next.replace(/[\t\r\n]/g, ''));
  }

  const stands = (id: string): boolean =>
    roster.unsaved.get(id) !== 'failed' && roster[COUNTS[role]].some((one) => one.id === id);
  const outdated = feedback?.kind === 'added' && !stands(feedback.id);
  return { role, text, feedback: outdated ? null : feedback, change, submit, addAsOne, readAsList };
}
