import { useTranslation } from 'react-i18next';
import { AXES, type Axis } from '../../domain/blackbox/flight';
import { SegmentedControl } from '../SegmentedControl';

interface AxisSelectorProps {
  readonly axis: Axis;
  /** Replaces "Axis" as the accessible name. */
  readonly label?: string;
  readonly isOnCard?: boolean;
  readonly onChange: (axis: Axis) => void;
}

export function AxisSelector({ axis, label, ...props }: AxisSelectorProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={label ?? t('flights.axis')}
      options={AXES.map((value) => ({ value, label: t(`flights.axes.${value}`) }))}
      value={axis}
      {...props}
    />
  );
}
