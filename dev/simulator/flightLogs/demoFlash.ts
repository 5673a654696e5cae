import {
  formatAddressId,
  getNumber,
  type SettingValues,
} from '../../../src/domain/settings/settingValues';
import type { FlashContent } from '../controller/dataflash';
import { createFlightScript, type FlightOptions, FLOWN_BANK } from './flightScript';
import { joinContents } from './lazyContent';
import { createSyntheticLog } from './syntheticLog';

const TUNED_KEY = 'roll_f_gain';
const TUNING_STEP = 20;

export interface DemoModel {
  readonly values: SettingValues;
  /** As a log's header states it, such as `4.6.0`. */
  readonly firmwareVersion: string;
  readonly cellCount: number;
}

/** The flight with the model's present settings. */
export function getLatestFlightOptions(model: DemoModel): FlightOptions {
  return {
    ...model,
    startDateTime: '2026-09-12T14:31:07.000+00:00',
    // Half the advised rate, which halves the demo's download time.
    sampleRateHz: 500,
    durationS: 84,
    dynamics: {
      roll: { naturalFrequencyHz: 7, dampingRatio: 0.62, maxRateDps: 170, periodS: 2.3 },
      pitch: { naturalFrequencyHz: 5, dampingRatio: 0.66, maxRateDps: 130, periodS: 3.1 },
      yaw: { naturalFrequencyHz: 8, dampingRatio: 0.58, maxRateDps: 300, periodS: 4.3 },
    },
    droopTimeS: 61,
    droopRatio: 0.055,
    rescueTimesS: [],
    seed: 20,
  };
}

/** With more roll feedforward, this flight's rolls spring back. */
function getEarlierFlightOptions(model: DemoModel): FlightOptions {
  const latest = getLatestFlightOptions(model);
  const tunedAddressId = formatAddressId({ key: TUNED_KEY, bank: FLOWN_BANK });
  const earlierGain = (getNumber(model.values, TUNED_KEY, FLOWN_BANK) ?? 0) + TUNING_STEP;
  return {
    ...latest,
    values: { ...model.values, [tunedAddressId]: earlierGain },
    startDateTime: '2026-09-12T14:05:42.000+00:00',
    durationS: 71,
    dynamics: { ...latest.dynamics, roll: { ...latest.dynamics.roll, dampingRatio: 0.3 } },
    droopTimeS: 23,
    droopRatio: 0.048,
    rescueTimesS: [52],
    seed: 10,
  };
}

/** Two flights with one tuning change between them. */
export function createDemoFlash(model: DemoModel): FlashContent {
  const flights = [getEarlierFlightOptions(model), getLatestFlightOptions(model)];
  return joinContents(flights.map((options) => createSyntheticLog(createFlightScript(options))));
}
