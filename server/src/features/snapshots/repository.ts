export interface SnapshotRepository {
  /**
   * The JSON text of the snapshot's three large arrays, for a window that starts at `since`. Text
   * avoids parsing and serialising thousands of rows again after every change.
   */
  readJsonArrays(since: number): Promise<Record<'meetings' | 'absences' | 'polls', string>>;
}
