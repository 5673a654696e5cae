import { clamp } from 'es-toolkit';

import { getU8 } from '../bytes';
import { Msp } from '../messageIds';
import { Feature, type Configuration } from './configuration';

const CONFIG_OFFSETS = { handover: 19, throttleType: 28, idle: 31, autorotation: 32 } as const;
const PROFILE_OFFSETS = { maxThrottle: 12, minThrottle: 13, flags: 15 } as const;
const SWITCH_THROTTLE_TYPE = 1;
const SPEED_CONTROL_FLAGS = 0b101_1100;

/** Returns `gov_mode`, or 0 (OFF) without the governor feature. */
function getRunningMode(configuration: Configuration): number {
  if (!configuration.hasFeature(Feature.governor)) return 0;
  return getU8(configuration.getPayload(Msp.governorConfig), 0);
}

export function holdsHeadSpeed(configuration: Configuration): boolean {
  return getRunningMode(configuration) >= (configuration.isAtLeast('12.9') ? 3 : 2);
}

/** Runs at boot, from 12.9. */
export function correctGovernorConfig(configuration: Configuration): void {
  if (!configuration.isAtLeast('12.9') || getRunningMode(configuration) === 0) return;
  const config = configuration.getPayload(Msp.governorConfig);
  const { handover, throttleType, idle, autorotation } = CONFIG_OFFSETS;

  if (!holdsHeadSpeed(configuration) && config[throttleType] === SWITCH_THROTTLE_TYPE) {
    config[throttleType] = 0;
  }
  config[handover] = clamp(getU8(config, handover), 10, 100);
  const maxIdle = Math.min(getU8(config, handover) * 10 - 1, 250);
  config[idle] = Math.min(getU8(config, idle), maxIdle);
  config[autorotation] = clamp(getU8(config, autorotation), getU8(config, idle), maxIdle);
}

/** Runs on the selected profile after a write or a selection, from 12.9, if a governor booted. */
export function correctGovernorProfile(configuration: Configuration, booted: Configuration): void {
  if (!configuration.isAtLeast('12.9') || getRunningMode(booted) === 0) return;
  const profile = configuration.getPayload(Msp.governorProfile);
  const { maxThrottle, minThrottle, flags } = PROFILE_OFFSETS;
  const handover = getU8(configuration.getPayload(Msp.governorConfig), CONFIG_OFFSETS.handover);

  if (!holdsHeadSpeed(configuration)) profile[flags] = getU8(profile, flags) & ~SPEED_CONTROL_FLAGS;
  profile[maxThrottle] = clamp(getU8(profile, maxThrottle), handover, 100);
  profile[minThrottle] = clamp(getU8(profile, minThrottle), 10, getU8(profile, maxThrottle));
}
