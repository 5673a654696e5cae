import { round } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { NumberDialog } from '../../components/settings/NumberDialog';
import { StepButton } from '../../components/settings/Stepper';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { HOLD_STEP_DEGREES } from '../../domain/bench/holdTarget';
import { formatDegrees } from '../../i18n/formatDegrees';
import { radii, spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';

const STEP_BUTTON_SIZE = 56;

interface AngleControlProps {
  readonly degrees: number;
  readonly maxDegrees: number;
  readonly presetDegrees: readonly number[];
  readonly onChange: (degrees: number) => void;
  /** Shown below the angle. */
  readonly children: ReactNode;
}

/** Chooses an angle by stepper, typed entry or preset. It sends nothing. */
export function AngleControl({
  degrees,
  maxDegrees,
  presetDegrees,
  onChange,
  children,
}: AngleControlProps) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const readoutVariant = useIsCompact() ? 'tabTitle' : 'display';
  const label = t('bench.angle');

  function changeAngle(newDegrees: number) {
    setIsTyping(false);
    // Adding 0 turns -0 into 0.
    onChange(round(newDegrees, 1) + 0);
  }

  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Row justify="space-around">
          <StepButton
            icon="minus"
            fill="card"
            size={STEP_BUTTON_SIZE}
            label={t('settingsPage.row.decrease', { label })}
            isDisabled={degrees <= -maxDegrees}
            onStep={() => changeAngle(degrees - HOLD_STEP_DEGREES)}
          />
          <Touchable
            aria-label={t('bench.editAngle')}
            aria-valuetext={formatDegrees(degrees)}
            onPress={() => setIsTyping(true)}
            style={styles.readout}
          >
            <Text variant={readoutVariant} align="center" numberOfLines={1} adjustsFontSizeToFit>
              {formatDegrees(degrees)}
            </Text>
          </Touchable>
          <StepButton
            icon="plus"
            fill="card"
            size={STEP_BUTTON_SIZE}
            label={t('settingsPage.row.increase', { label })}
            isDisabled={degrees >= maxDegrees}
            onStep={() => changeAngle(degrees + HOLD_STEP_DEGREES)}
          />
        </Row>
        {children}
      </Stack>
      <SegmentedControl
        label={t('bench.presets')}
        options={presetDegrees.map((value) => ({ value, label: formatDegrees(value, 0) }))}
        value={degrees}
        onChange={changeAngle}
      />
      <NumberDialog
        isVisible={isTyping}
        title={label}
        field={{ min: -maxDegrees, max: maxDegrees, decimalCount: 1, unit: '°' }}
        value={degrees}
        onSubmit={changeAngle}
        onCancel={() => setIsTyping(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A fixed share of the row keeps the step buttons under the thumb as the digits change.
  readout: { width: '56%', marginHorizontal: -spacing.sm, borderRadius: radii.card },
});
