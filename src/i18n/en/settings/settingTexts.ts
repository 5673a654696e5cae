export interface SettingText {
  /** The setting's effect, in the pilot's words. */
  readonly label: string;
  /** The firmware's term, shown in brackets after the label. */
  readonly term: string;
  readonly help: string;
  /** Another name that pilots use, for Search only. */
  readonly alias?: string;
  /** The words at the ends of the slider. A number without them has no slider. */
  readonly lowEnd?: string;
  readonly highEnd?: string;
  /** Shown instead of a number that is not a quantity, by wire value: `{ 0: 'Automatic' }`. */
  readonly valueNames?: Readonly<Record<number, string>>;
}

/**
 * Texts by setting key, with underscores for the key's punctuation: `error_limit_0` for
 * `error_limit[0]`. The rows of a table share one text, such as `servo_row_mid`, which can
 * interpolate the row as `{{row}}`.
 */
export type SettingTexts = Record<string, SettingText>;
