import { resolveApiVersion, type ApiVersion } from '../../apiVersion';
import { formatRelease, getFirmwareMinor } from '../../firmwareRelease';
import { BackupError } from '../backupError';

export interface CliLine {
  /** Counted from 1. */
  readonly lineNumber: number;
  /** Trimmed. */
  readonly text: string;
}

/** The lines of a file that the firmware would run, and the firmware that they are for. */
export interface CliScript {
  /** Undefined for a firmware that is older than every known version. */
  readonly apiVersion: ApiVersion | undefined;
  readonly firmwareVersion: string;
  /** `partial` is the output of `diff` or `dump` without `all`. */
  readonly kind: 'all' | 'partial' | 'preset';
  /** Includes comments. */
  readonly lines: readonly CliLine[];
}

const HEADER = /^#\s*(\w+)\s*\/.*?\s(\d+)\.(\d+)\.\d+.*MSP\s+API:\s*(\d+)\.(\d+)/i;
const PRESET_VERSION = /^#\$\s*FIRMWARE_VERSION:\s*4\.(\d+)/i;
const PRESET_INCLUDE = /^#\$\s*INCLUDE\b/i;
const PRESET_BLOCK_BEGIN = /^#\$\s*OPTION(_GROUP)?\s+BEGIN/i;
const PRESET_BLOCK_END = /^#\$\s*OPTION(_GROUP)?\s+END/i;
const PRESET_UNCHECKED_OPTION = /^#\$\s*OPTION\s+BEGIN\s*\(UNCHECKED\)/i;
const SET_COMMAND = /^set\s+\w+\s*=/i;
const SAVE_COMMAND = /^save\b/i;
const LAST_COMMAND = /^(save|batch\s+end)\s*(#.*)?$/i;

/** Firmware 4.5 has API 12.8. The two numbers rise together. */
const API_MINOR_OFFSET = 3;

export function createLineError({ lineNumber, text }: CliLine): BackupError {
  return new BackupError('backupLineInvalid', `Cannot parse lineNumber=${lineNumber}: ${text}`, {
    lineNumber,
    text: text.slice(0, 80),
  });
}

/** A preset's options are comments around commands. Only the checked ones apply. */
function selectCheckedLines(lines: readonly CliLine[]): CliLine[] {
  const openBlocks: string[] = [];
  const checkedLines: CliLine[] = [];
  for (const line of lines) {
    if (PRESET_BLOCK_BEGIN.test(line.text)) openBlocks.push(line.text);
    else if (PRESET_BLOCK_END.test(line.text)) openBlocks.pop();
    else if (!openBlocks.some((block) => PRESET_UNCHECKED_OPTION.test(block))) {
      checkedLines.push(line);
    }
  }
  if (openBlocks.length > 0) {
    throw new BackupError('backupFileCutOff', `Unclosed preset block: ${openBlocks.join(', ')}`);
  }
  return checkedLines;
}

function readPreset(lines: readonly CliLine[], firmwareMinor: number): CliScript {
  const checkedLines = selectCheckedLines(lines);
  const includeLine = checkedLines.find((line) => PRESET_INCLUDE.test(line.text));
  if (includeLine) throw createLineError(includeLine);
  return {
    apiVersion: resolveApiVersion(12, firmwareMinor + API_MINOR_OFFSET),
    firmwareVersion: formatRelease({ major: 4, minor: firmwareMinor }),
    kind: 'preset',
    lines: checkedLines,
  };
}

/** `lines` starts at the header. */
function readCliOutput(lines: readonly CliLine[]): CliScript {
  const [, firmwareName = '', firmwareMajor, firmwareMinor, apiMajor, apiMinor] =
    HEADER.exec(lines[0]?.text ?? '') ?? [];
  if (firmwareName.toLowerCase() !== 'rotorflight') {
    throw new BackupError('backupFileOtherFirmware', `Header has firmwareName=${firmwareName}`, {
      firmwareName,
    });
  }
  const lastLine = lines.find((line) => LAST_COMMAND.test(line.text));
  if (!lastLine) throw new BackupError('backupFileCutOff', 'No "save" or "batch end" command');

  return {
    apiVersion: resolveApiVersion(Number(apiMajor), Number(apiMinor)),
    firmwareVersion: formatRelease({ major: Number(firmwareMajor), minor: Number(firmwareMinor) }),
    kind: SAVE_COMMAND.test(lastLine.text) ? 'all' : 'partial',
    lines: lines.slice(0, lines.indexOf(lastLine)),
  };
}

/** A saved terminal session can hold several headers. The last one above a setting counts. */
function findHeaderIndex(lines: readonly CliLine[]): number | undefined {
  const lastSetIndex = lines.map((line) => SET_COMMAND.test(line.text)).lastIndexOf(true);
  const headerIndexes = lines.flatMap((line, index) => (HEADER.test(line.text) ? [index] : []));
  return headerIndexes.filter((index) => index < lastSetIndex).at(-1) ?? headerIndexes[0];
}

export function readCliScript(text: string): CliScript {
  const lines = text
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({ lineNumber: index + 1, text: line.trim() }))
    .filter((line) => line.text !== '');

  const presetMinors = lines.flatMap((line) => PRESET_VERSION.exec(line.text)?.[1] ?? []);
  if (presetMinors.length > 0) return readPreset(lines, Math.max(...presetMinors.map(Number)));

  const headerIndex = findHeaderIndex(lines);
  if (headerIndex !== undefined) return readCliOutput(lines.slice(headerIndex));

  const hasSettings = lines.some((line) => SET_COMMAND.test(line.text));
  throw new BackupError(
    hasSettings ? 'backupFileNoVersion' : 'backupFileForeign',
    `No version header in lineCount=${lines.length}`,
  );
}

/** `firmwareVersion` is a release, such as `2.3`. */
export function formatCliHeader(firmwareVersion: string): string {
  const firmwareMinor = getFirmwareMinor(firmwareVersion);
  return `# Rotorflight / Swashlink 4.${firmwareMinor}.0 MSP API: 12.${firmwareMinor + API_MINOR_OFFSET}`;
}
