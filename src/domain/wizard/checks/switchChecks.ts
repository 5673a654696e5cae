import { range } from 'es-toolkit';
import { getSwitchPosition, type SwitchChoice } from '../../radio/channelRange';
import { AUX_CHANNEL_COUNT, CONTROL_CHANNEL_COUNT } from '../../settings/identifiers/channels';
import type { SettingValues } from '../../settings/settingValues';
import { findChannelMove } from './channelMove';
import { createGestureStage } from './liveCheck';
import type { Gesture, LiveCheck, Recording } from './liveCheck';

interface SwitchCheckOptions {
  readonly gesture: Gesture;
  readonly firstStageId: 'switchOff' | 'switchAtEnd';
  /** AUX channels that have another job. */
  readonly usedAuxChannels: readonly number[];
  readonly isOptional: boolean;
  readonly getValues: (choice: SwitchChoice) => SettingValues;
}

const AUX_CHANNEL_INDEXES = range(CONTROL_CHANNEL_COUNT, CONTROL_CHANNEL_COUNT + AUX_CHANNEL_COUNT);

function findSwitchMove([restRecording, recording = []]: readonly Recording[]) {
  const move = findChannelMove(restRecording, recording, AUX_CHANNEL_INDEXES);
  if (!move) return null;
  return {
    auxChannel: move.channelIndex - CONTROL_CHANNEL_COUNT,
    position: getSwitchPosition(move.peakUs),
    restPosition: getSwitchPosition(move.restUs),
  };
}

/** Finds the channel and the two ends of a switch that the builder moves there and back. */
export function createSwitchCheck(options: SwitchCheckOptions): LiveCheck {
  return {
    isOptional: options.isOptional,
    stages: [
      { id: options.firstStageId, needsConfirmation: true, evaluate: () => 'passed' },
      createGestureStage(options.gesture, ({ passedRecordings, recording }) => {
        const move = findSwitchMove([...passedRecordings, recording]);
        if (!move) return 'waiting';
        if (move.position === move.restPosition) return { failureId: 'shortTravel' };
        const isUsed = options.usedAuxChannels.includes(move.auxChannel);
        return isUsed ? { failureId: 'switchInUse' } : 'passed';
      }),
    ],
    getValues(recordings) {
      const move = findSwitchMove(recordings);
      if (!move) throw new Error(`The recordings of gesture=${options.gesture} hold no move`);
      return options.getValues(move);
    },
  };
}
