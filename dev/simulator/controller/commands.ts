import { getS16, getU8 } from '../bytes';
import { Msp, RATE_BANK_FLAG } from '../messageIds';
import { PID_PROFILE_IDS } from './configuration';
import { selectBank, type ControllerState } from './controllerState';
import { createFactoryConfiguration } from './factoryDefaults';

/** Returns false where the firmware answers with an error. */
type Command = (state: ControllerState, request: Uint8Array) => boolean;

function setOverride(overrides: number[], request: Uint8Array): boolean {
  const index = getU8(request, 0);
  if (index >= overrides.length) return false;
  overrides[index] = getS16(request, 1);
  return true;
}

/** Before 12.10, invalid arguments are acknowledged and ignored. */
const copyProfile: Command = ({ ram }, [kindIndex, destination = 0, source = 0]) => {
  const kind = kindIndex === 0 ? 'pid' : 'rate';
  const isValid =
    (kindIndex === 0 || kindIndex === 1) &&
    destination !== source &&
    Math.max(destination, source) < ram.board.bankCounts[kind];
  if (!isValid) return !ram.isAtLeast('12.10');
  for (const readId of kind === 'pid' ? PID_PROFILE_IDS : [Msp.rates]) {
    ram.setPayload(readId, ram.getPayload(readId, source), destination);
  }
  ram.cliValues[kind][destination] = { ...ram.cliValues[kind][source] };
  return true;
};

/** The commands that change only RAM, and do so at once. */
export const COMMANDS: Readonly<Record<number, Command>> = {
  [Msp.copyProfile]: copyProfile,
  [Msp.selectBank]: (state, [selection = 0]) => {
    selectBank(state, selection & RATE_BANK_FLAG ? 'rate' : 'pid', selection & ~RATE_BANK_FLAG);
    return true;
  },
  [Msp.resetPidProfile]: ({ ram }) => {
    const defaults = createFactoryConfiguration(ram.apiVersion, ram.board);
    for (const readId of PID_PROFILE_IDS) ram.setPayload(readId, defaults.getPayload(readId));
    ram.cliValues.pid[ram.activeBanks.pid] = {};
    return true;
  },
  [Msp.setArmingDisabled]: ({ runtime }, request) => {
    runtime.isArmingBlocked = getU8(request, 0) !== 0;
    return true;
  },
  [Msp.setMixerOverride]: ({ runtime }, request) => setOverride(runtime.mixerOverrides, request),
  [Msp.setServoOverride]: ({ runtime }, request) => setOverride(runtime.servoOverrides, request),
  [Msp.setAllServoOverrides]: ({ ram, runtime }, request) => {
    if (!ram.isAtLeast('12.9')) return false;
    runtime.servoOverrides.fill(getS16(request, 0));
    return true;
  },
};
