import type { RosterForm, RosterProblem, SkipReason } from './types';

/** A stretch of the text that holds names. */
export interface Cell {
  line: number;
  text: string;
  /**
   * What a comma means here. In a `name` it parts nothing. In a `label` it parts people but not
   * commissions. In a `field` it parts commissions only if other fields show so. In a `list`, both.
   */
  holds: 'name' | 'label' | 'field' | 'list';
  surname?: string;
}

/** Each of these people sits on each of these commissions. Either side may be empty. */
export interface Entry {
  people: Cell[];
  commissions: Cell[];
  /** Names that stand apart from the rest, as in "Present: Léa", and that a swap leaves alone. */
  aside?: boolean;
  /** The whole line as one cell, when `people` are the cells of a line without a header. */
  unsplitPeople?: Cell;
}

/** What one of the readers made of the text's layout, before any name is looked at. */
export interface Reading {
  form: RosterForm;
  entries: Entry[];
  /** What may show that people and commissions are the other way round. */
  swappedBy?: 'knownNames' | 'anyClue';
  /** The lines that begin a row. Any other carries on the one before it. */
  starts?: number[];
  skipped?: { line: number; reason: SkipReason }[];
  ignoredColumns?: string[];
  problems?: RosterProblem[];
}
