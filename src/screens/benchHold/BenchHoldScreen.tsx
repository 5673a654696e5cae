import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { HoldButtons } from '../../components/hold/HoldButtons';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { OverrideBanner } from '../../components/hold/OverrideBanner';
import { useHoldState, useIsHeld } from '../../components/hold/useBenchHold';
import { useBenchValues } from '../../components/hold/useBenchValues';
import { BladeDrawing } from '../../components/illustrations/BladeDrawing';
import { TailDrawing } from '../../components/illustrations/TailDrawing';
import { ListRow } from '../../components/ListRow';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import {
  BLADE_AXES,
  createAxisTarget,
  getMaxHoldDegrees,
  hasTailServo,
  HOLD_STEP_DEGREES,
  limitHoldDegrees,
  MIXER_INPUT_BY_AXIS,
  type BladeAxis,
} from '../../domain/bench/holdTarget';
import { formatDegrees } from '../../i18n/formatDegrees';
import type { ScreenProps } from '../../navigation/routes';
import { useWriteLock } from '../../state/useWorkspace';
import { useIsCompact } from '../../theme/useIsCompact';
import { AngleControl } from './AngleControl';
import { BenchScreenGate } from './BenchScreenGate';

const DRAWING_HEIGHT = 250;
const COMPACT_DRAWING_HEIGHT = 170;
const MAIN_PRESET_DEGREES = [-12, -8, 0, 8, 12];
const TAIL_PRESET_DEGREES = [-22, -10, 0, 10, 22];

export function BenchHoldScreen({ navigation, route }: ScreenProps<'BenchHold'>) {
  const { t } = useTranslation();
  const { values } = useBenchValues();
  const hold = useHoldState();
  const isArmed = useWriteLock() === 'armed';
  const isCompact = useIsCompact();
  const [axis, setAxis] = useState<BladeAxis>('collective');
  const [degrees, setDegrees] = useState(0);

  const limitedDegrees = limitHoldDegrees(values, axis, degrees);
  const isClipped = Math.abs(limitedDegrees - degrees) >= HOLD_STEP_DEGREES / 2;
  const target = createAxisTarget(axis, degrees);
  const isHeld = useIsHeld(target);
  const Drawing = axis === 'tail' ? TailDrawing : BladeDrawing;
  const axes = BLADE_AXES.filter((candidate) => candidate !== 'tail' || hasTailServo(values));

  function openTravelLimit() {
    const settingKey = `${MIXER_INPUT_BY_AXIS[axis]}.${degrees < 0 ? 'min' : 'max'}`;
    navigation.navigate('SettingsPage', { pageId: 'travel', settingKey });
  }

  function selectAxis(newAxis: BladeAxis) {
    setAxis(newAxis);
    setDegrees(0);
  }

  return (
    <ModelScreen
      title={t('bench.title')}
      backLabel={route.params?.backLabel ?? t('controls.home')}
      toolbar={
        hold.isSafetyConfirmed &&
        !isArmed && (
          <Toolbar>
            <HoldButtons target={target} />
          </Toolbar>
        )
      }
    >
      <OverrideBanner />
      <BenchScreenGate introduction={t('bench.safety.introduction')}>
        <Chip icon="shield-check" color="success" label={t('bench.safety.confirmed')} />
        <Card>
          <Drawing
            degrees={limitedDegrees}
            isActive={isHeld}
            height={isCompact ? COMPACT_DRAWING_HEIGHT : DRAWING_HEIGHT}
          />
        </Card>
        <AngleControl
          degrees={degrees}
          maxDegrees={getMaxHoldDegrees(axis)}
          presetDegrees={axis === 'tail' ? TAIL_PRESET_DEGREES : MAIN_PRESET_DEGREES}
          onChange={setDegrees}
        >
          <HoldStatus shownTarget={target} />
        </AngleControl>
        {isClipped && (
          <Banner
            tone="warning"
            message={t('bench.clipped', { angle: formatDegrees(limitedDegrees) })}
            action={{ label: t('bench.openTravel'), onPress: openTravelLimit }}
          />
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {t('bench.endNote')}
        </Text>
        <Section title={t('bench.axis')}>
          <SegmentedControl
            label={t('bench.axis')}
            options={axes.map((value) => ({ value, label: t(`bench.axes.${value}`) }))}
            maxColumnCount={isCompact ? 2 : axes.length}
            value={axis}
            onChange={selectAxis}
          />
        </Section>
        <ListRow
          icon="ruler-square-compass"
          title={t('bench.calibration.open')}
          subtitle={t('bench.calibration.summary')}
          onPress={() => navigation.navigate('Calibration')}
        />
      </BenchScreenGate>
    </ModelScreen>
  );
}
