import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { G, Polygon } from 'react-native-svg';
import { Card } from '../Card';
import { ChartFrame, type ChartScales } from './ChartFrame';
import { ChartLine } from './ChartLine';
import { Dot } from '../Dot';
import { useSetting } from '../settings/useSetting';
import { Row } from '../Stack';
import { Text } from '../Text';
import { holdsAltitude, listRescuePhases, type RescuePhase } from '../../domain/rescuePhases';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { opacities } from '../../theme/tokens';

const MAX_DEGREES = 12;
const CHART_HEIGHT = 150;

const PHASE_COLORS: Record<RescuePhase['id'], ColorName> = {
  pullUp: 'accent',
  climb: 'roll',
  hover: 'pitch',
  exit: 'yaw',
};

/** The exit is drawn towards a collective stick at zero pitch. */
function getOutline(
  { id, startS, durationS, degrees }: RescuePhase,
  { x, y }: ChartScales,
): [number, number][] {
  return [
    [x(startS), y(degrees)],
    [x(startS + durationS), y(id === 'exit' ? 0 : degrees)],
  ];
}

function PhaseArea({
  phase,
  scales,
}: {
  readonly phase: RescuePhase;
  readonly scales: ChartScales;
}) {
  const { colors } = useTheme();
  const { x, plot } = scales;
  const outline = getOutline(phase, scales);
  const corners = [
    ...outline,
    [x(phase.startS + phase.durationS), plot.bottom],
    [x(phase.startS), plot.bottom],
  ];
  const color = PHASE_COLORS[phase.id];
  return (
    <G>
      <Polygon points={corners.join(' ')} fill={colors[color]} opacity={2 * opacities.tint} />
      <ChartLine points={outline} color={color} />
    </G>
  );
}

function PhaseRow({
  phase,
  isUpperLimit,
}: {
  readonly phase: RescuePhase;
  readonly isUpperLimit: boolean;
}) {
  const { t } = useTranslation();
  const degrees = `${phase.degrees.toFixed(1)}°`;
  return (
    <Row accessible isWrapping justify="space-between">
      <Row>
        <Dot color={PHASE_COLORS[phase.id]} />
        <Text variant="bodyStrong">{t(`rescuePage.phases.${phase.id}`)}</Text>
      </Row>
      <Text color="textSecondary">
        {t(`rescuePage.details.${phase.id}`, {
          degrees: isUpperLimit ? t('rescuePage.upTo', { degrees }) : degrees,
          duration: t('rescuePage.seconds', { value: phase.durationS.toFixed(1) }),
        })}
      </Text>
    </Row>
  );
}

/** Blade pitch over time, with the saved timeline as a dashed line while it differs. */
export function RescueTimeline({ bank }: { readonly bank: number }) {
  const { t } = useTranslation();
  const phases = useEditedValues((values) => listRescuePhases(values, bank));
  const hasAltitudeHold = useEditedValues((values) => holdsAltitude(values, bank));
  const savedPhases = listRescuePhases(useSavedValues(), bank);
  const hasFlip = useSetting('rescue_flip', bank)?.value === 1;
  const flipTimeText = useSetting('rescue_flip_time', bank)?.valueText ?? '';
  if (phases.length === 0) return null;

  const endS = Math.max(
    ...[...phases, ...savedPhases].map((phase) => phase.startS + phase.durationS),
  );

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('rescuePage.title')}
      </Text>
      <ChartFrame
        label={t('rescuePage.chart')}
        height={CHART_HEIGHT}
        xAxis={{ domain: [0, endS], formatTick: (value) => t('rescuePage.seconds', { value }) }}
        yAxis={{ domain: [0, MAX_DEGREES], ticks: [0, 4, 8, 12], formatTick: (tick) => `${tick}°` }}
      >
        {(scales) => (
          <>
            {phases.map((phase) => (
              <PhaseArea key={phase.id} phase={phase} scales={scales} />
            ))}
            {!isEqual(phases, savedPhases) && (
              <ChartLine
                points={savedPhases.flatMap((phase) => getOutline(phase, scales))}
                color="textSecondary"
                isDashed
              />
            )}
          </>
        )}
      </ChartFrame>
      {phases.map((phase) => (
        <PhaseRow
          key={phase.id}
          phase={phase}
          isUpperLimit={hasAltitudeHold && phase.id !== 'pullUp'}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        {hasFlip ? t('rescuePage.flip', { duration: flipTimeText }) : t('rescuePage.noFlip')}
      </Text>
    </Card>
  );
}
