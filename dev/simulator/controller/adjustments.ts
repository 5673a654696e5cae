import { clamp } from 'es-toolkit';

import { getS16, getU8, set16 } from '../bytes';
import { Msp } from '../messageIds';
import { RECORD_SIZES } from './configuration';
import { selectBank, type ControllerState } from './controllerState';
import { getAuxPulseUs, getStepUs, isPulseInRange } from './modes';

const RATE_BANK_FUNCTION = 1;
const PID_BANK_FUNCTION = 2;
const ALWAYS_ENABLED = 255;

/** The P, I, D and F gains of pitch, roll and yaw have consecutive function ids. */
const FIRST_GAIN_FUNCTION = 14;
const GAIN_OFFSETS = [8, 10, 12, 14, 0, 2, 4, 6, 16, 18, 20, 22];

function isSlotEnabled(slot: Uint8Array, channels: readonly number[]): boolean {
  const enableChannel = getU8(slot, 1);
  if (enableChannel === ALWAYS_ENABLED) return true;
  return isPulseInRange(getAuxPulseUs(channels, enableChannel), slot, 2);
}

/** Maps the slot's first channel range onto its value range. */
function getMappedValue(slot: Uint8Array, pulseUs: number, previousValue: number): number {
  const [startUs, endUs] = [getStepUs(slot, 5), getStepUs(slot, 6)];
  const [min, max] = [getS16(slot, 9), getS16(slot, 11)];
  const marginUs = Math.max(5, (endUs - startUs) / (2 * (max - min)));
  const isInRange =
    endUs > startUs && max > min && pulseUs > startUs - marginUs && pulseUs < endUs + marginUs;
  const fraction = (pulseUs - startUs) / (endUs - startUs);
  return clamp(isInRange ? min + Math.round(fraction * (max - min)) : previousValue, min, max);
}

function applyValue(state: ControllerState, functionId: number, value: number): void {
  const gainOffset = GAIN_OFFSETS[functionId - FIRST_GAIN_FUNCTION];
  if (functionId === PID_BANK_FUNCTION) selectBank(state, 'pid', Math.max(0, value - 1));
  if (functionId === RATE_BANK_FUNCTION) selectBank(state, 'rate', Math.max(0, value - 1));
  if (gainOffset !== undefined) set16(state.ram.getPayload(Msp.pidGains), gainOffset, value);
}

/**
 * Applies each mapped adjustment whose value changed, so a switch that stays where it is does not
 * undo a selection by MSP. Only the banks and the PID gains are simulated, and no stepped slots.
 */
export function updateAdjustments(state: ControllerState): void {
  if (!state.receiverChannels) return;
  const { channels, adjustmentValues } = state.runtime;
  state.ram.getTable(Msp.adjustments, RECORD_SIZES.adjustment).forEach((slot, index) => {
    const isMapped = slot[0] !== 0 && slot[13] === 0;
    if (!isMapped || !isSlotEnabled(slot, channels)) return;
    const previousValue = adjustmentValues.get(index);
    const value = getMappedValue(slot, getAuxPulseUs(channels, getU8(slot, 4)), previousValue ?? 0);
    if (value === previousValue) return;
    adjustmentValues.set(index, value);
    applyValue(state, getU8(slot, 0), value);
    state.runtime.isStorePending = true;
  });
}
