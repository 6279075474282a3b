export interface SnapshotRepository {
  /**
   * The JSON text of the snapshot's absences and polls, for a window that starts at `since`. Text
   * avoids parsing and serialising thousands of rows again after every change.
   */
  readJsonArrays(since: number): Promise<Record<'absences' | 'polls', string>>;
}
