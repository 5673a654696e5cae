import { range } from 'es-toolkit';
import { ARM_MODE_ID } from '../../radio/modeRanges';
import { getSettingDef } from '../../settings/catalog';
import { CONTROL_CHANNEL_COUNT } from '../../settings/identifiers/channels';
import type { SettingValues } from '../../settings/settingValues';
import type { LiveCheck } from '../checks/liveCheck';
import {
  createBankCheck,
  createFailsafeCheck,
  createRadioLinkCheck,
  createThrottleHoldCheck,
} from '../checks/statusChecks';
import { createStickCheck } from '../checks/stickCheck';
import { createSwitchCheck } from '../checks/switchChecks';
import { createYesNoField, getAnswer, type Field } from '../field';
import { getBankPositionCount } from '../helicopter';
import type { Question } from '../question';
import { createPortField, getPortValues } from '../serialPorts';
import {
  getBankSwitchValues,
  getClearedBankValues,
  getModeValues,
  listBankChannels,
  listModeChannels,
} from '../switchValues';
import {
  getCurrentOption,
  isVersion23,
  requireNumber,
  toOptionValues,
  type WizardContext,
} from '../wizardContext';

const PROVIDER_KEY = 'serialrx_provider';

const BANK_SWITCH_FIELD: Field = {
  kind: 'choice',
  id: 'bankSwitch',
  options: ['threePositions', 'twoPositions', 'noSwitch'],
};

function listWiringFields(context: WizardContext): Field[] {
  const portField = createPortField(context, 'receiverPort', 'RX_SERIAL');
  if (portField.options.length === 0) return [];
  const hasReceiver = requireNumber(context, 'feature.RX_SERIAL') === 1;
  return [
    {
      kind: 'setting',
      id: 'receiverProtocol',
      key: PROVIDER_KEY,
      options: getSettingDef(context.apiVersion, PROVIDER_KEY).options.map(({ name }) => name),
      defaultAnswer: hasReceiver ? getCurrentOption(context, PROVIDER_KEY) : undefined,
    },
    portField,
    createYesNoField('isInverted', requireNumber(context, 'serialrx_inverted') === 1),
    createYesNoField('isHalfDuplex', requireNumber(context, 'serialrx_halfduplex') === 1),
  ];
}

function getWiringValues(context: WizardContext): SettingValues {
  return {
    'feature.RX_SERIAL': 1,
    'feature.TELEMETRY': 1,
    'feature.RX_PPM': 0,
    'feature.RX_MSP': 0,
    ...getPortValues(context, 'RX_SERIAL', getAnswer(context, 'receiverPort')),
    ...toOptionValues(context, { [PROVIDER_KEY]: getAnswer(context, 'receiverProtocol') }),
    serialrx_inverted: Number(getAnswer(context, 'isInverted') === 'yes'),
    serialrx_halfduplex: Number(getAnswer(context, 'isHalfDuplex') === 'yes'),
  };
}

/** "Automatic" centres the sticks and closes the throttle when the signal is lost. */
function getFailsafeValues(context: WizardContext): SettingValues {
  const keys = range(CONTROL_CHANNEL_COUNT).map((channel) => `rxfail.${channel}.mode`);
  return toOptionValues(context, Object.fromEntries(keys.map((key) => [key, 'a'])));
}

function createArmSwitchCheck(context: WizardContext): LiveCheck {
  return createSwitchCheck({
    gesture: 'armSwitch',
    firstStageId: 'switchOff',
    usedAuxChannels: [],
    // Moving a switch that already arms turns the board's Bluetooth off, so it cannot be watched.
    isOptional: listModeChannels(context, ARM_MODE_ID).length > 0,
    getValues: (choice) => getModeValues(context, ARM_MODE_ID, choice),
  });
}

function createBankChannelCheck(context: WizardContext): LiveCheck {
  return createSwitchCheck({
    gesture: 'bankSweep',
    firstStageId: 'switchAtEnd',
    usedAuxChannels: listModeChannels(context, ARM_MODE_ID),
    isOptional: listBankChannels(context).length > 0,
    getValues: ({ auxChannel }) =>
      getBankSwitchValues(context, { auxChannel, bankCount: getBankPositionCount(context) }),
  });
}

function hasBankSwitch(context: WizardContext): boolean {
  return getBankPositionCount(context) > 1;
}

export const RECEIVER_QUESTIONS: readonly Question[] = [
  {
    name: 'receiverWiring',
    isAsked: ({ role }) => role === 'dongle',
    listFields: listWiringFields,
    findProblem: (context) => (listWiringFields(context).length === 0 ? 'noFreePort' : null),
    getValues: getWiringValues,
  },
  {
    name: 'radioLink',
    getTask: (context) => ({ kind: 'liveCheck', check: createRadioLinkCheck(context) }),
    getValues: getFailsafeValues,
  },
  {
    name: 'sticks',
    getTask: (context) => ({ kind: 'liveCheck', check: createStickCheck(context) }),
  },
  {
    name: 'throttleHold',
    getTask: (context) => ({ kind: 'liveCheck', check: createThrottleHoldCheck(context) }),
  },
  {
    name: 'armSwitch',
    getTask: (context) => ({ kind: 'liveCheck', check: createArmSwitchCheck(context) }),
  },
  {
    name: 'bankSwitch',
    isAsked: isVersion23,
    listFields: () => [BANK_SWITCH_FIELD],
    getValues: (context) => (hasBankSwitch(context) ? {} : getClearedBankValues(context)),
  },
  {
    name: 'existingBankSwitch',
    isAsked: (context) => !isVersion23(context),
    listFields: () => [BANK_SWITCH_FIELD],
  },
  {
    name: 'bankChannel',
    isAsked: (context) => isVersion23(context) && hasBankSwitch(context),
    getTask: (context) => ({ kind: 'liveCheck', check: createBankChannelCheck(context) }),
  },
  {
    name: 'bankCheck',
    isAsked: hasBankSwitch,
    getTask: (context) => ({
      kind: 'liveCheck',
      check: createBankCheck(context, getBankPositionCount(context)),
    }),
  },
  {
    name: 'failsafe',
    getTask: (context) => ({ kind: 'liveCheck', check: createFailsafeCheck(context) }),
  },
];
