import {
  type KnownNames,
  type NameRole,
  type ParsedRoster,
  parseRoster,
  type RosterAnswers,
} from '@quorate/core';
import { useEffect, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { newId } from '@/services/ids';

import { answersAfterEdit } from '../answers';
import { namesIn } from '../names';
import { type Preview, previewImport } from '../preview';
import { useShownRoster } from './useShownRoster';

interface Draft {
  text: string;
  answers: RosterAnswers;
}

export interface PastedList extends Draft {
  parsed: ParsedRoster;
  preview: Preview;
  blank: boolean;
  /** True while the preview is still that of an earlier text or answer. */
  behind: boolean;
  setText(text: string): void;
  answer(more: RosterAnswers): void;
  forgetAnswers(): void;
}

const PAUSE_MS = 300;
const EMPTY: Draft = { text: '', answers: {} };
let handedOver = EMPTY;

/** Fills "Paste a list" as it opens. A route's parameters would put the names in the address bar. */
export function handOverList(text: string, role: NameRole, known: KnownNames): void {
  const swapped = role === 'commission' && parseRoster(text, known).form === 'people';
  handedOver = { text, answers: swapped ? { swapped } : {} };
}

export function usePastedList(): PastedList {
  const roster = useShownRoster();
  const [draft, setDraft] = useState(handedOver);
  useEffect(() => void (handedOver = EMPTY), []);

  // A paste or a tap is read at once; typing in a long list waits for a pause.
  const [read] = useDebounce(draft, PAUSE_MS, { leading: true });
  const understood = useMemo(() => {
    const parsed = parseRoster(read.text, namesIn(roster), read.answers);
    return { parsed, preview: previewImport(parsed, roster, newId) };
  }, [read, roster]);

  return {
    ...draft,
    ...understood,
    blank: read.text.trim() === '',
    behind: read !== draft,
    setText: (text) =>
      setDraft((last) => ({ text, answers: answersAfterEdit(last.answers, last.text, text) })),
    answer: (more) =>
      setDraft(({ text, answers }) => ({
        text,
        answers: {
          ...answers,
          ...more,
          renamed: { ...answers.renamed, ...more.renamed },
          confirmed: { ...answers.confirmed, ...more.confirmed },
          kept: [...(answers.kept ?? []), ...(more.kept ?? [])],
        },
      })),
    forgetAnswers: () => setDraft(({ text }) => ({ text, answers: {} })),
  };
}
