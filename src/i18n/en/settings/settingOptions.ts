import { adjustmentOptions } from './adjustmentOptions';
import { debugOptions } from './debugOptions';
import { flightOptions } from './flightOptions';
import { hardwareOptions } from './hardwareOptions';
import { radioOptions } from './radioOptions';
import { telemetryOptions } from './telemetryOptions';

/** Lists of the pilot's names for options, each by the firmware's name for the option. */
export const settingOptions = {
  ...adjustmentOptions,
  ...debugOptions,
  ...flightOptions,
  ...hardwareOptions,
  ...radioOptions,
  ...telemetryOptions,
};
