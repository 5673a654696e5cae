/** Identifies the purpose-made editor that replaces a group's plain rows. */
export type GroupEditor =
  | 'adjustments'
  | 'batteryProfiles'
  | 'busServos'
  | 'bypassCurve'
  | 'channelFailsafe'
  | 'channelMap'
  | 'gearRatios'
  | 'mixerInputs'
  | 'mixerRules'
  | 'modes'
  | 'ports'
  | 'rpmNotches'
  | 'servos'
  | 'telemetrySensors';

export interface RowLayout {
  /** A setting key. In a page layout it can also be a key pattern, such as `servo.*.mid`. */
  readonly key: string;
  /** The range that pilots use, in wire units. It does not limit the value. */
  readonly sliderRange?: readonly [min: number, max: number];
}

export interface GroupLayout<Id extends string = string> {
  readonly id: Id;
  /** True for a group of rarely changed settings, which starts collapsed. */
  readonly isCollapsed?: boolean;
  readonly editor?: GroupEditor;
  readonly rows: readonly RowLayout[];
}
