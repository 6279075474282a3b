export interface Tally {
  key: string;
  count: number;
  /** When the count starts again from nothing. */
  expiresAt: string;
}

export interface TallyRepository {
  get(key: string): Promise<Tally | undefined>;
  save(tally: Tally): Promise<void>;
  forgetExpired(now: string): Promise<void>;
}
