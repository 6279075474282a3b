import { quarterAround, type Span } from '@quorate/core';
import { useEffect, useMemo, useState } from 'react';

import { byTime } from '../entries';
import type { Agenda, Selection } from '../types';
import { type History, useHistory } from './useHistory';

const NO_QUARTERS: Span[] = [];

/** Older quarters are fetched until the list has grown by this many meetings, or there are no more. */
const STEP = 12;

interface ListedEntries extends Selection {
  history: History;
  reachBack(): void;
}

/** What is still to come, soonest first, or else what has ended, latest first and however old. */
export function useListedEntries(agenda: Agenda, past: boolean): ListedEntries {
  const scope = agenda.projects.map(({ id }) => id).join();
  const [opened, setOpened] = useState({ scope, quarters: NO_QUARTERS });
  const [wanted, setWanted] = useState(STEP);
  // The quarters skip the gaps in these projects' history, where another may have meetings.
  const quarters = past && opened.scope === scope ? opened.quarters : NO_QUARTERS;
  const history = useHistory(agenda.projects, quarters);

  const selection = useMemo(() => {
    const { entries, now, select } = agenda;
    if (!past) return select(entries.filter(({ to }) => to > now));
    return select(
      [...history.entries, ...entries.filter(({ to }) => to <= now)].sort(byTime).reverse()
    );
  }, [agenda, past, history.entries]);

  const count = selection.shown.length;
  const next = past && count < wanted && history.state === 'ready' ? history.earlier : null;
  useEffect(() => {
    if (next !== null) setOpened({ scope, quarters: [...quarters, quarterAround(next)] });
  }, [next, scope, quarters]);

  return { ...selection, history, reachBack: () => setWanted(count + STEP) };
}
