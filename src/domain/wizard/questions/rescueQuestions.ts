import { range } from 'es-toolkit';
import { ARM_MODE_ID, RESCUE_MODE_ID } from '../../radio/modeRanges';
import type { SettingValues } from '../../settings/settingValues';
import type { LiveCheck } from '../checks/liveCheck';
import { createSwitchCheck } from '../checks/switchChecks';
import { createConfirmations, createYesNoField, getAnswer } from '../field';
import type { Question } from '../question';
import {
  getClearedModeValues,
  getModeValues,
  listBankChannels,
  listModeChannels,
} from '../switchValues';
import { repeatForBanks, toOptionValues, type WizardContext } from '../wizardContext';

function usesRescue(context: WizardContext): boolean {
  return getAnswer(context, 'usesRescue') === 'yes';
}

/** Every bank, so that rescue also works in one that a switch reaches only later. */
function getBankValues(context: WizardContext): SettingValues {
  return repeatForBanks(range(context.status.bankCounts.pid), {
    ...toOptionValues(context, { rescue_mode: usesRescue(context) ? 'CLIMB' : 'OFF' }),
    ...(usesRescue(context) && {
      rescue_flip: Number(getAnswer(context, 'rescueFlips') === 'yes'),
    }),
  });
}

function createRescueSwitchCheck(context: WizardContext): LiveCheck {
  return createSwitchCheck({
    gesture: 'rescueSwitch',
    firstStageId: 'switchOff',
    usedAuxChannels: [...listModeChannels(context, ARM_MODE_ID), ...listBankChannels(context)],
    isOptional: listModeChannels(context, RESCUE_MODE_ID).length > 0,
    getValues: (choice) => getModeValues(context, RESCUE_MODE_ID, choice),
  });
}

export const RESCUE_QUESTIONS: readonly Question[] = [
  {
    name: 'rescue',
    listFields: (context) => [
      createYesNoField('usesRescue'),
      ...(usesRescue(context) ? [createYesNoField('rescueFlips', true)] : []),
    ],
    getValues: (context) =>
      usesRescue(context)
        ? {}
        : { ...getClearedModeValues(context, RESCUE_MODE_ID), ...getBankValues(context) },
  },
  {
    name: 'rescueSwitch',
    isAsked: usesRescue,
    getTask: (context) => ({ kind: 'liveCheck', check: createRescueSwitchCheck(context) }),
    getValues: getBankValues,
  },
  {
    name: 'rescuePhases',
    isAsked: usesRescue,
    listFields: () => createConfirmations('rescueUnderstood'),
  },
];
