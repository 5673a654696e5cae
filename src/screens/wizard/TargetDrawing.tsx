import { BladeDrawing } from '../../components/illustrations/BladeDrawing';
import { ServoArmDrawing } from '../../components/illustrations/ServoArmDrawing';
import { SwashTiltDrawing } from '../../components/illustrations/SwashTiltDrawing';
import { TailDrawing } from '../../components/illustrations/TailDrawing';
import { useDrawingHeight } from '../../components/illustrations/useDrawingHeight';
import { MAX_HOLD_DEGREES, type HoldTarget } from '../../domain/bench/holdTarget';

interface TargetDrawingProps {
  readonly target: HoldTarget;
  /** Shows a level swashplate from this side, instead of the blade. */
  readonly levelView?: 'rear' | 'side';
}

/** Where the mechanics should be while the target is held. */
export function TargetDrawing({ target, levelView }: TargetDrawingProps) {
  const height = useDrawingHeight();
  if (target.kind === 'servo') return <ServoArmDrawing degrees={target.degrees} height={height} />;
  if (target.kind === 'tail') return <TailDrawing degrees={target.degrees} height={height} />;

  const { collectiveDegrees, rollDegrees, pitchDegrees } = target;
  if (rollDegrees === 0 && pitchDegrees === 0 && !levelView) {
    return <BladeDrawing degrees={collectiveDegrees} height={height} />;
  }
  return (
    <SwashTiltDrawing
      view={levelView ?? (pitchDegrees === 0 ? 'rear' : 'side')}
      tilt={(pitchDegrees || rollDegrees) / MAX_HOLD_DEGREES.swash}
      lift={collectiveDegrees / MAX_HOLD_DEGREES.swash}
      height={height}
    />
  );
}
