import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { NOTCH_AXES, type NotchAxis } from '../../domain/filters/rpmNotches';

interface AxisSelectorProps {
  readonly axis: NotchAxis;
  readonly isOnCard?: boolean;
  readonly onChange: (axis: NotchAxis) => void;
}

export function AxisSelector({ axis, ...props }: AxisSelectorProps) {
  const { t } = useTranslation();
  const options = NOTCH_AXES.map((value) => ({ value, label: t(`flights.axes.${value}`) }));
  return <SegmentedControl label={t('filters.axis')} options={options} value={axis} {...props} />;
}
