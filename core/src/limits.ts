/** Every limit that a user or an API client can meet. Text lengths count Unicode code points. */
export const LIMITS = {
  projectName: { min: 2, max: 60 },
  firstName: 30,
  commissionName: 40,
  title: 80,
  location: 120,
  notes: 1000,
  question: 140,
  optionLabel: 80,
  pollOptions: { min: 2, max: 10 },
  meetingMinutes: { min: 5, max: 24 * 60 },
  absenceDays: 366,
  years: { min: 2000, max: 2100 },
  members: 200,
  commissions: 50,
  /** Commissions of one project, deleted ones included: the snapshot lists both. */
  storedCommissions: 500,
  /** As many as fit in one request body. */
  seatChanges: 2000,
  snapshotMeetings: 5000,
  snapshotPastDays: 90,
  rangeDays: 400,
  seriesDates: 120,
  polls: 1000,
  upcomingAbsences: 200,
  /** Absences of one member that end after the start of the snapshot window. */
  snapshotAbsences: 400,
  /** Meetings that overlap the time ranges of one request. */
  meetingsPerRequest: 10_000,
  /** Size of the conflict lists in one response, as JSON. */
  conflictMegabytes: 64,
  /** Tokens that hold no name, ended ones included. The oldest are deleted first. */
  namelessTokens: { perProject: 1000, retentionDays: 90 },
  rosterCharacters: 100_000,
  bodyBytes: 256 * 1024,
  wrongCodes: { perDevice: 10, perAddress: 100, blockMinutes: 10 },
  /** How long the operator can bring a deleted project back. */
  restoreDays: 30,
  notifications: { listed: 200, keptDays: 90 },
} as const;
