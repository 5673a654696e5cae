import { sumBy } from 'es-toolkit';

import { getU8 } from '../bytes';
import { Msp } from '../messageIds';
import { Feature, type Configuration } from './configuration';
import {
  MIXER_OVERRIDE_OFF,
  SERVO_OVERRIDE_OFF,
  type ControllerState,
  type RuntimeState,
} from './controllerState';
import { holdsHeadSpeed } from './governorCorrections';
import {
  ARM_MODE_ID,
  FAILSAFE_MODE_ID,
  RESCUE_MODE_ID,
  THROTTLE_CHANNEL_INDEX,
  isModeSwitchOn,
} from './modes';

function hasRpmSource(configuration: Configuration): boolean {
  const motor = configuration.getPayload(Msp.motorConfig);
  const hasSignal = configuration.hasFeature(Feature.frequencySensor) || motor[8] === 1;
  return hasSignal && getU8(motor, 13) > 0;
}

export function isMotorProtocolDisabled(configuration: Configuration): boolean {
  const disabledProtocol = configuration.isAtLeast('12.10') ? 11 : 10;
  return configuration.getPayload(Msp.motorConfig)[9] === disabledProtocol;
}

export function hasOverride({ mixerOverrides, servoOverrides }: RuntimeState): boolean {
  return (
    mixerOverrides.slice(1).some((value) => value !== MIXER_OVERRIDE_OFF) ||
    servoOverrides.some((value) => value !== SERVO_OVERRIDE_OFF)
  );
}

/** The arming-disable bits other than the arm switch's own. */
function getBlockingFlags({ ram, booted, runtime, receiverChannels }: ControllerState): number {
  const { channels } = runtime;
  const lacksGovernorRpm = holdsHeadSpeed(booted) && !hasRpmSource(booted);
  const isSetByBit = {
    2: receiverChannels === null,
    4: isModeSwitchOn(ram, channels, FAILSAFE_MODE_ID),
    5: lacksGovernorRpm,
    6: lacksGovernorRpm,
    7: (channels[THROTTLE_CHANNEL_INDEX] ?? 0) >= ram.getArmThrottleUs(),
    12: runtime.isCalibrating,
    13: runtime.isCliOpen,
    16: runtime.isArmingBlocked,
    19: ram.isAtLeast('12.9') && isModeSwitchOn(ram, channels, RESCUE_MODE_ID),
    20: booted.hasFeature(Feature.rpmFilter) && !hasRpmSource(booted),
    23: !ram.isAccelerometerCalibrated,
    24: isMotorProtocolDisabled(booted),
    25: ram.isAtLeast('12.9') && hasOverride(runtime),
  };
  return sumBy(Object.entries(isSetByBit), ([bit, isSet]) => (isSet ? 2 ** Number(bit) : 0));
}

export function getArmSwitchBit(configuration: Configuration): number {
  return configuration.isAtLeast('12.9') ? 26 : 25;
}

export function getArmingDisableFlags(state: ControllerState): number {
  if (state.runtime.isArmed) return 0;
  const armSwitchFlag = state.runtime.isArmSwitchLatched ? 2 ** getArmSwitchBit(state.ram) : 0;
  return getBlockingFlags(state) + armSwitchFlag;
}

export function updateArming(state: ControllerState): void {
  const { ram, runtime, receiverChannels } = state;
  if (!isModeSwitchOn(ram, runtime.channels, ARM_MODE_ID)) {
    runtime.isArmed = false;
    runtime.isArmSwitchLatched = false;
    return;
  }
  const staysArmed = runtime.isArmed && receiverChannels !== null && !runtime.isArmingBlocked;
  runtime.isArmed = staysArmed || (!runtime.isArmSwitchLatched && getBlockingFlags(state) === 0);
  runtime.isArmSwitchLatched = !runtime.isArmed;
}
