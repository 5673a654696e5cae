import type { ReactNode } from 'react';
import { BladeDrawing } from '../../components/illustrations/BladeDrawing';
import { Helicopter } from '../../components/illustrations/Helicopter';
import { ServoArmDrawing } from '../../components/illustrations/ServoArmDrawing';
import { SwashplateDrawing } from '../../components/illustrations/SwashplateDrawing';
import { BoardDrawing } from '../../components/live/BoardDrawing';
import { SWASH_SERVO_NUMBERS } from '../../domain/bench/servoTypes';
import { getAnswer, type FieldId } from '../../domain/wizard/field';
import { findChosenAlignment, readAlignment } from '../../domain/wizard/questions/frameQuestions';
import type { QuestionProps } from './useWizard';

const HELICOPTER_HEIGHT = 110;
const DRAWING_HEIGHT = 170;
const MAX_DRAWN_DEGREES = 15;

/** Returns the drawing of a question with fields, which follows its answers, or else null. */
export function getFormDrawing({ question, context }: QuestionProps): ReactNode {
  const swashProps = {
    swashType: getAnswer(context, 'swashLayout') ?? 'CP120',
    height: DRAWING_HEIGHT,
  };
  const getDegrees = (id: FieldId) =>
    Math.min(Number(getAnswer(context, id)) || 0, MAX_DRAWN_DEGREES);

  switch (question.name) {
    case 'start':
    case 'model':
    case 'tailType':
    case 'bladesOff':
    case 'motorFailsafe':
      return <Helicopter height={HELICOPTER_HEIGHT} />;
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
    case 'servoMotion':
    case 'measuresThrow':
      return <ServoArmDrawing degrees={30} height={DRAWING_HEIGHT} />;
    case 'bladesOn':
      return <BladeDrawing degrees={0} height={DRAWING_HEIGHT} />;
    case 'limits':
      return <BladeDrawing degrees={getDegrees('collectiveLimit')} height={DRAWING_HEIGHT} />;
    case 'bladePitch':
      return <BladeDrawing degrees={getDegrees('bladePitch')} height={DRAWING_HEIGHT} />;
    default:
      return null;
  }
}
