import type { ReactNode } from 'react';
import { BladeDrawing } from '../../components/illustrations/BladeDrawing';
import { EscWiringDrawing } from '../../components/illustrations/EscWiringDrawing';
import { Helicopter } from '../../components/illustrations/Helicopter';
import { ServoArmDrawing } from '../../components/illustrations/ServoArmDrawing';
import { SwashplateDrawing } from '../../components/illustrations/SwashplateDrawing';
import { BoardDrawing } from '../../components/live/BoardDrawing';
import { SWASH_SERVO_NUMBERS } from '../../domain/bench/servoTypes';
import { getAnswer, type FieldId } from '../../domain/wizard/field';
import { findChosenAlignment, readAlignment } from '../../domain/wizard/questions/frameQuestions';
import type { QuestionProps } from './useWizard';

const HELICOPTER_HEIGHT_FRACTION = 0.65;
const MAX_DRAWN_DEGREES = 15;

/** Returns the drawing of a question with fields, which follows its answers, or else null. */
export function getFormDrawing({ question, context }: QuestionProps, height: number): ReactNode {
  const swashProps = {
    swashType: getAnswer(context, 'swashLayout') ?? 'CP120',
    height,
  };
  const helicopterHeight = HELICOPTER_HEIGHT_FRACTION * height;
  const getDegrees = (id: FieldId) =>
    Math.min(Number(getAnswer(context, id)) || 0, MAX_DRAWN_DEGREES);

  switch (question.name) {
    case 'start':
    case 'bladesOff':
    case 'escRange':
      return <Helicopter hasBlades={false} height={helicopterHeight} />;
    case 'model':
    case 'tailType':
    case 'tailIdle':
    case 'rescue':
      return <Helicopter height={helicopterHeight} />;
    case 'boardMounting':
      return <BoardDrawing alignment={findChosenAlignment(context) ?? readAlignment(context)} />;
    case 'swashLayout':
      return <SwashplateDrawing {...swashProps} />;
    case 'swashServoType':
    case 'plugServos':
      return <SwashplateDrawing {...swashProps} highlightedServos={SWASH_SERVO_NUMBERS} />;
    case 'rotorDirection':
    case 'motorRun':
      return (
        <SwashplateDrawing {...swashProps} rotorDirection={getAnswer(context, 'rotorDirection')} />
      );
    case 'tailServoType':
    case 'servoMotion':
    case 'measuresThrow':
      return <ServoArmDrawing degrees={30} height={height} />;
    case 'bladesOn':
      return <BladeDrawing degrees={0} height={height} />;
    case 'limits':
      return <BladeDrawing degrees={getDegrees('collectiveLimit')} height={height} />;
    case 'bladePitch':
      return <BladeDrawing degrees={getDegrees('bladePitch')} height={height} />;
    case 'escSignal':
      return <EscWiringDrawing highlightedId="signal" />;
    case 'rpmSource':
      return <EscWiringDrawing highlightedId="rpm" />;
    case 'escTelemetry':
      return <EscWiringDrawing highlightedId="telemetry" />;
    case 'governor': {
      const answer = getAnswer(context, 'governor');
      const governorId = answer === 'controller' ? 'controller' : 'esc';
      return <EscWiringDrawing highlightedId={answer === undefined ? undefined : governorId} />;
    }
    default:
      return null;
  }
}
