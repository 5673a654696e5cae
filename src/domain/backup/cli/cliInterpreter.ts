import type { ApiVersion } from '../../apiVersion';
import { getCatalog } from '../../settings/catalog';
import { fromCliShape } from '../../settings/cliShape';
import { parseCliValue } from '../../settings/cliValue';
import { CHANNEL_MAP_LETTERS } from '../../settings/identifiers/channels';
import type { SettingDef } from '../../settings/settingDef';
import { formatAddressId } from '../../settings/settingValues';
import type { AddressId, BankKind, SettingValue } from '../../settings/settingValues';
import { findCliOnlyScope } from './cliOnlyDefaults';
import { createLineError, type CliLine } from './cliScript';
import { CLI_TABLES, isOpaqueCommand, isTextSetting, type CliTableLayout } from './cliTables';

const SET_COMMAND = /^set\s+(\w+)\s*=\s*(.*)$/i;
const BANK_INDEX = /^[0-5]$/;
const CONTROLLER_UID = /^[0-9a-f]{24}$/;
const IGNORED_COMMANDS = ['batch', 'save', 'signature', 'board_design', 'manufacturer_id'];

function removeComment(text: string): string {
  return text.replace(/#.*/, '').trim();
}

/** The firmware ignores case. `gyro_1_i2cBus` and `gyro_2_i2cBus` are its only mixed-case names. */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/i2cbus$/, 'i2cBus');
}

/** Runs CLI lines as the firmware would, and collects what they set. */
export class CliInterpreter {
  readonly values: Record<AddressId, SettingValue> = {};
  readonly cliSettings: Record<AddressId, string> = {};
  readonly cliCommands: string[] = [];
  readonly activeBanks = { pid: 0, rate: 0 };
  boardName: string | null = null;
  controllerUid: string | null = null;
  hasResetToDefaults = false;
  /** The scope of an unknown name, taken from the last bank selection. */
  private sectionScope: 'global' | BankKind = 'global';
  private readonly catalog: ReadonlyMap<string, SettingDef>;

  constructor(private readonly apiVersion: ApiVersion) {
    this.catalog = getCatalog(apiVersion);
  }

  runLine(line: CliLine): void {
    const [, name, valueText] = SET_COMMAND.exec(line.text) ?? [];
    const isValid =
      name === undefined || valueText === undefined
        ? this.runCommand(removeComment(line.text).split(/\s+/))
        : this.runSet(normalizeName(name), valueText);
    if (!isValid) throw createLineError(line);
  }

  /** Like each method below, returns false for a line that cannot be parsed. */
  private runCommand([firstWord = '', ...parameters]: string[]): boolean {
    const command = firstWord.toLowerCase();
    const argument = parameters.join(' ');
    switch (command) {
      case 'profile':
        return this.selectBank('pid', argument);
      case 'rateprofile':
        return this.selectBank('rate', argument);
      case 'feature':
        return this.setFeature(argument.toUpperCase());
      case 'map':
        return this.setChannelMap(argument.toUpperCase());
      case 'defaults':
        this.hasResetToDefaults = true;
        return true;
      case 'board_name':
        this.boardName = argument.toUpperCase() || null;
        return true;
      case 'mcu_id':
        this.controllerUid = CONTROLLER_UID.exec(argument.toLowerCase())?.[0] ?? null;
        return true;
      default:
        return (
          command === '' ||
          IGNORED_COMMANDS.includes(command) ||
          this.runRowCommand(`${command} ${argument}`)
        );
    }
  }

  private runRowCommand(text: string): boolean {
    if (isOpaqueCommand(text)) {
      this.cliCommands.push(text);
      return true;
    }
    const table = CLI_TABLES.find(({ command }) => text.toLowerCase().startsWith(`${command} `));
    if (!table) return false;
    const [rowId = '', ...cells] = text.slice(table.command.length + 1).split(' ');
    return this.setRow(table, rowId.toUpperCase(), cells);
  }

  private setRow(table: CliTableLayout, rowId: string, cells: readonly string[]): boolean {
    const hasNoPulse = table.name === 'rxfail' && cells[0]?.toLowerCase() !== 's';
    const columns = hasNoPulse ? ['mode'] : table.columns;
    if (cells.length !== columns.length) return false;
    return columns.every((column, index) => {
      const def = this.catalog.get(`${table.name}.${rowId}.${column}`);
      return def !== undefined && this.setValue(def, cells[index] ?? '');
    });
  }

  private selectBank(bankKind: BankKind, argument: string): boolean {
    this.activeBanks[bankKind] = Number(argument);
    this.sectionScope = bankKind;
    return BANK_INDEX.test(argument);
  }

  private setFeature(argument: string): boolean {
    const [, minusSign, name] = /^(-?)(\w+)$/.exec(argument) ?? [];
    if (name === undefined) return false;
    const key = `feature.${name}`;
    if (this.catalog.has(key)) this.values[key] = minusSign ? 0 : 1;
    else if (!minusSign) this.cliSettings[key] = 'ON';
    return true;
  }

  private setChannelMap(map: string): boolean {
    Object.assign(this.values, fromCliShape({ map }, this.apiVersion).values);
    return (
      map.length === CHANNEL_MAP_LETTERS.length &&
      CHANNEL_MAP_LETTERS.every((letter) => map.includes(letter))
    );
  }

  private runSet(name: string, valueText: string): boolean {
    const text = isTextSetting(name)
      ? valueText
      : removeComment(valueText)
          .replace(/\s*,\s*/g, ',')
          .toUpperCase();
    if (this.catalog.has(`${name}[0]`)) return this.setArray(name, text);

    const def = this.catalog.get(name);
    if (def && this.setValue(def, text)) return true;
    // An unknown name or label can be valid on the firmware that wrote it.
    const isUnknownLabel = def?.type === 'enum' && /^[\w-]+$/.test(text);
    if (def && !isUnknownLabel) return false;
    const scope = def
      ? (def.bankKind ?? 'global')
      : (findCliOnlyScope(name, this.apiVersion) ?? this.sectionScope);
    const bank = scope === 'global' ? null : this.activeBanks[scope];
    this.cliSettings[formatAddressId({ key: name, bank })] = text;
    return true;
  }

  private setArray(name: string, text: string): boolean {
    return text.split(',').every((element, index) => {
      const def = this.catalog.get(`${name}[${index}]`);
      return def !== undefined && this.setValue(def, element);
    });
  }

  private setValue(def: SettingDef, text: string): boolean {
    const value = parseCliValue(def, text);
    if (value === undefined) return false;
    const bank = def.bankKind && this.activeBanks[def.bankKind];
    this.values[formatAddressId({ key: def.key, bank })] = value;
    return true;
  }
}
