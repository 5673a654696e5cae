import type { DiagnosticEntry } from './fcLink';

const MAX_ENTRY_COUNT = 500;
const MAX_RESPONSE_LENGTH = 1400;

/** A ring buffer of the most recent requests and responses. */
export class DiagnosticLog {
  private readonly entries: DiagnosticEntry[] = [];

  addEntry(entry: DiagnosticEntry): void {
    this.entries.push({ ...entry, response: entry.response.slice(0, MAX_RESPONSE_LENGTH) });
    if (this.entries.length > MAX_ENTRY_COUNT) this.entries.shift();
  }

  getEntries(): readonly DiagnosticEntry[] {
    return [...this.entries];
  }
}
