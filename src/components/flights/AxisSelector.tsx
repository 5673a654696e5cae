import { useTranslation } from 'react-i18next';
import { AXES, type Axis } from '../../domain/blackbox/flight';
import { SegmentedControl } from '../SegmentedControl';

interface AxisSelectorProps {
  readonly axis: Axis;
  readonly onChange: (axis: Axis) => void;
}

export function AxisSelector({ axis, onChange }: AxisSelectorProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('vibration.axis')}
      options={AXES.map((value) => ({ value, label: t(`flights.axes.${value}`) }))}
      value={axis}
      onChange={onChange}
    />
  );
}
