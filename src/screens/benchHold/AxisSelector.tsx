import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { BladeAxis } from '../../domain/bench/holdTarget';
import { useIsCompact } from '../../theme/useIsCompact';

interface AxisSelectorProps {
  readonly axes: readonly BladeAxis[];
  readonly value: BladeAxis;
  readonly onChange: (axis: BladeAxis) => void;
}

export function AxisSelector({ axes, value, onChange }: AxisSelectorProps) {
  const { t } = useTranslation();
  const axesPerLine = useIsCompact() ? 2 : axes.length;
  return (
    <Section title={t('bench.axis')}>
      {chunk(axes, axesPerLine).map((lineAxes) => (
        <SegmentedControl
          key={lineAxes[0]}
          label={t('bench.axis')}
          options={lineAxes.map((axis) => ({ value: axis, label: t(`bench.axes.${axis}`) }))}
          value={value}
          onChange={onChange}
        />
      ))}
    </Section>
  );
}
