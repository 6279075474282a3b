export type NameRole = 'member' | 'commission';

/** The project's present names. A pasted name that matches one takes its spelling. */
export interface KnownNames {
  members?: readonly string[];
  commissions?: readonly string[];
}

/** How the text was read, for the preview to say. */
export type RosterForm =
  | 'people'
  | 'commissions'
  | 'linePerCommission'
  | 'linePerPerson'
  | 'linePerSeat'
  | 'commissionHeadings'
  | 'personHeadings'
  | 'columnPerCommission'
  | 'columnPerPerson'
  /** Marks, with a row per person. */
  | 'grid'
  /** Marks, with a row per commission. */
  | 'transposedGrid';

/** The ways to read names that come with no header or label. */
export type RosterLayout =
  /** They are all people. */
  | 'people'
  /** Each line is a person, then their commissions. */
  | 'rows'
  /** The first line names commissions, with their people below. */
  | 'columns'
  /** The first line of each paragraph names a commission. */
  | 'headings';

/** What the user has decided in the preview. Line numbers hold only for the same text. */
export interface RosterAnswers {
  /** People were taken for commissions, and commissions for people. */
  swapped?: boolean;
  /** Answers `unclearLayout`. */
  layout?: RosterLayout;
  /** New spellings, by the `id` of a name or a problem. An empty one leaves the name out. */
  renamed?: Readonly<Record<string, string>>;
  /** Yes or no to the question that a problem asks, by its `id`. */
  confirmed?: Readonly<Record<string, boolean>>;
  /** Skipped lines to read after all. */
  kept?: readonly number[];
}

/** A name as it would be saved. Its `id` stays the same when it is renamed. */
export interface RosterName {
  id: string;
  role: NameRole;
  name: string;
}

/** A line of the text, counted from 1, and the names that were read on it. */
export interface RosterRow {
  line: number;
  text: string;
  names: RosterName[];
}

export type SkipReason =
  | 'title'
  | 'header'
  /** A mail's header, greeting, sign-off or signature. */
  | 'mail'
  | 'sentence'
  | 'total'
  | 'noName';

export interface SkippedLine {
  line: number;
  text: string;
  reason: SkipReason;
}

/** What must be settled before importing. A problem with a `line` belongs on that row. */
export type RosterProblem =
  | { kind: 'nothingFound' }
  /** For members and commissions, `count` includes those that the project already has. */
  | { kind: 'textTooLong' | 'tooManyMembers' | 'tooManyCommissions'; limit: number; count: number }
  /** Answer with `layout`. Meanwhile the first choice is shown. */
  | { kind: 'unclearLayout'; choices: RosterLayout[] }
  /** Mend with `renamed[id]`, which applies wherever the name stands. */
  | ({ kind: 'nameTooLong'; line: number; limit: number } & RosterName)
  /** Merge with `confirmed[id]`, or give one of them an initial with `renamed[places[n].id]`. */
  | {
      kind: 'repeated';
      line: number;
      id: string;
      name: string;
      places: { id: string; line: number }[];
    }
  /** Is "Parks and Roads" one commission? No makes it these `parts`. Answer with `confirmed[id]`. */
  | { kind: 'oneOrSeveral'; line: number; id: string; name: string; parts: string[] }
  /** Is "Léa Martin" the project's Léa? Answer with `confirmed[id]`. */
  | { kind: 'maybeKnown'; line: number; id: string; name: string; known: string }
  /** Is `name`, such as "Dupont, Marc", one person? `confirmed[id]` applies to every such pair. */
  | { kind: 'maybeInverted'; line: number; id: string; name: string }
  /** Does a `mark` such as "?" mean a seat, all over the grid? Answer with `confirmed[id]`. */
  | { kind: 'unclearMark'; line: number; id: string; mark: string }
  /** Do a table's empty first cells repeat the one `above`, as merged cells do? `confirmed[id]`. */
  | { kind: 'sameAsAbove'; line: number; id: string; above: string };

export interface ParsedRoster {
  /** In the order of the text. Known names that the text lacks are not listed. */
  commissions: string[];
  members: { firstName: string; commissions: string[] }[];
  /** Import only when there are none. */
  problems: RosterProblem[];
  form: RosterForm;
  /** Every line that is more than space or a ruled line is in `rows` or in `skipped`. */
  rows: RosterRow[];
  skipped: SkippedLine[];
  /** The headers of the columns that were not read, such as "Email". */
  ignoredColumns: string[];
}
