import {
  listSerialFunctions,
  SERIAL_PORT_IDS,
  USB_PORT_ID,
  type SerialFunctionName,
} from '../settings/identifiers/serialPorts';
import { getNumber, type SettingValues } from '../settings/settingValues';
import type { Field, FieldId } from './field';
import type { WizardContext } from './wizardContext';

function getFunctionMask({ apiVersion }: WizardContext, name: SerialFunctionName): number {
  const serialFunction = listSerialFunctions(apiVersion).find((entry) => entry.name === name);
  if (!serialFunction) throw new Error(`apiVersion=${apiVersion} lacks function name=${name}`);
  return 2 ** serialFunction.bit;
}

function listPortsWithMask({ values }: WizardContext, ...masks: readonly number[]): string[] {
  return SERIAL_PORT_IDS.filter((portId) => portId !== USB_PORT_ID)
    .filter((portId) => masks.includes(getNumber(values, `serial.${portId}.function_mask`) ?? -1))
    .map(String);
}

/** Offers only ports that are free or already have the function, so never the app's own. */
export function createPortField(context: WizardContext, id: FieldId, name: SerialFunctionName) {
  const mask = getFunctionMask(context, name);
  return {
    kind: 'port',
    id,
    options: listPortsWithMask(context, 0, mask),
    defaultAnswer: listPortsWithMask(context, mask)[0],
  } satisfies Field;
}

/** Moves the function to `portId`, or removes it if that is undefined. */
export function getPortValues(
  context: WizardContext,
  name: SerialFunctionName,
  portId: string | undefined,
): SettingValues {
  const mask = getFunctionMask(context, name);
  const oldEntries = listPortsWithMask(context, mask).map((id) => [id, 0] as const);
  const entries = portId === undefined ? oldEntries : [...oldEntries, [portId, mask] as const];
  return Object.fromEntries(entries.map(([id, value]) => [`serial.${id}.function_mask`, value]));
}
