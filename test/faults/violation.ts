/** The invariants of docs/safety.md, by number. */
export const Invariant = {
  armedLock: 1,
  onlyRequestedChanges: 2,
  verifiedIsStored: 3,
  pilotBanks: 4,
  noUnpressedOverride: 5,
  allowedRequests: 6,
  noDataLoss: 7,
  termination: 8,
} as const;

export type ReportViolation = (invariant: number, description: string) => void;

export class ViolationError extends Error {
  constructor(
    readonly invariant: number,
    description: string,
  ) {
    super(`Invariant ${invariant}: ${description}`);
  }
}
