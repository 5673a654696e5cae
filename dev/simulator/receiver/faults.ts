/** What can go wrong with one request. */
export type RequestFault =
  /** The board never sees the request. */
  | { readonly kind: 'lostRequest' }
  /** The request takes effect, but no notification arrives. */
  | { readonly kind: 'lostReply' }
  /** The board stays busy for `delayMs`, so a request sent meanwhile loses both replies. */
  | { readonly kind: 'lateReply'; readonly delayMs: number }
  /** The reply arrives only with the next request, just ahead of that one's reply. */
  | { readonly kind: 'staleReply' }
  /** The last notification loses its second half. */
  | { readonly kind: 'cutOffReply' }
  | { readonly kind: 'dropBeforeRequest' }
  /** The request takes effect, then the connection drops. */
  | { readonly kind: 'dropBeforeReply' }
  | { readonly kind: 'dropAfterReply' }
  /** The request takes effect, but the board answers 504. */
  | { readonly kind: 'controllerTimeout' }
  /** The board answers 409 and forwards nothing. */
  | { readonly kind: 'refuseArmed' }
  | { readonly kind: 'refuseOutOfRange' };
