export interface RowLayout {
  /** A setting key. In a page layout it can also be a key pattern, such as `servo.*.mid`. */
  readonly key: string;
  /** The range that pilots use, in wire units. It does not limit the value. */
  readonly sliderRange?: readonly [min: number, max: number];
  /** One press of the stepper, in wire units, where the setting's own step is too fine to notice. */
  readonly stepperStep?: number;
}

export interface GroupLayout<Id extends string = string> {
  readonly id: Id;
  /** True for a group of rarely changed settings, which starts collapsed. */
  readonly isCollapsed?: boolean;
  /** True for the columns of a table, whose keys are ordered by table row instead of by column. */
  readonly isTable?: boolean;
  readonly rows: readonly RowLayout[];
}
