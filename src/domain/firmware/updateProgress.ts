/** Before the transfer nothing has been sent to the board. */
export type PreparationProgress =
  | { readonly stage: 'checking' | 'waitingForWifi' }
  | { readonly stage: 'joiningWifi'; readonly networkName: string };

export type InstallProgress =
  /** `fetch` reports no progress. */
  | { readonly stage: 'uploading' }
  | { readonly stage: 'pushing' | 'resuming'; readonly sentBytes: number }
  | { readonly stage: 'verifying' | 'restarting' | 'confirming' };

export type UpdateProgress = PreparationProgress | InstallProgress;

export type UpdateResult =
  | { readonly outcome: 'updated'; readonly version: string }
  /** The board still runs `version`. */
  | { readonly outcome: 'unchanged'; readonly version: string; readonly error: unknown }
  /** The board may have the image, but its restart was not seen. */
  | { readonly outcome: 'unconfirmed' };
