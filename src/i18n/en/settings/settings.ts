import { battery } from './battery';
import { failsafe } from './failsafe';
import { filters } from './filters';
import { governor } from './governor';
import { governorTiming } from './governorTiming';
import { motor } from './motor';
import { orientation } from './orientation';
import { pidCompensation } from './pidCompensation';
import { pidGains } from './pidGains';
import { pidResponse } from './pidResponse';
import { rateCurves } from './rateCurves';
import { rateTypeCurves } from './rateTypeCurves';
import { receiver } from './receiver';
import { recording } from './recording';
import { rescue } from './rescue';
import { servos } from './servos';
import { stickFeel } from './stickFeel';
import { switches } from './switches';
import { system } from './system';
import { telemetry } from './telemetry';
import { travel } from './travel';

export const settings = {
  ...battery,
  ...failsafe,
  ...filters,
  ...governor,
  ...governorTiming,
  ...motor,
  ...orientation,
  ...pidCompensation,
  ...pidGains,
  ...pidResponse,
  ...rateCurves,
  ...rateTypeCurves,
  ...receiver,
  ...recording,
  ...rescue,
  ...servos,
  ...stickFeel,
  ...switches,
  ...system,
  ...telemetry,
  ...travel,
};
