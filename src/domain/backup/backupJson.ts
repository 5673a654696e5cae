import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { API_VERSIONS } from '../apiVersion';
import { getCatalog } from '../settings/catalog';
import { parseAddressId } from '../settings/settingValues';
import { BACKUP_GAPS, MAX_BACKUP_NAME_LENGTH, type BackupContent } from './backup';
import { BackupError } from './backupError';
import { isOpaqueCommand } from './cli/cliTables';

const FORMAT_NAME = 'swashlink-backup';
const FORMAT_VERSION = 1;

/** A backup outside the database. CLI text has neither a name nor a date. */
export interface BackupFile {
  readonly name: string;
  readonly createdAtMs: number | null;
  readonly content: BackupContent;
}

const addressIdSchema = z.string().regex(/^[\w.[\]]+(@[0-5])?$/);

/** A control character in CLI text would start a second command. */
const singleLineSchema = z.string().regex(/^\P{Cc}*$/u);

const bankSchema = z.int().min(0).max(5);

const envelopeSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

const backupFileSchema = z.object({
  name: z.string().max(MAX_BACKUP_NAME_LENGTH),
  createdAt: z.iso.datetime({ offset: true }),
  modelName: singleLineSchema,
  controllerUid: z
    .string()
    .regex(/^[0-9a-f]{24}$/)
    .nullable(),
  boardName: singleLineSchema.nullable(),
  firmwareVersion: z.string().regex(/^\d+\.\d+$/),
  apiVersion: z.enum(API_VERSIONS),
  gaps: z.array(z.enum(BACKUP_GAPS)),
  values: z.record(addressIdSchema, z.union([z.int(), singleLineSchema])),
  cliSettings: z.record(addressIdSchema, singleLineSchema),
  cliCommands: z.array(singleLineSchema.refine(isOpaqueCommand)),
  activeBanks: z.object({ pid: bankSchema, rate: bankSchema }),
});

export function formatBackupJson(name: string, createdAtMs: number, content: BackupContent) {
  const file = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    name,
    createdAt: new Date(createdAtMs).toISOString(),
    modelName: content.modelName,
    controllerUid: content.controllerUid,
    boardName: content.boardName,
    firmwareVersion: content.firmwareVersion,
    apiVersion: content.apiVersion,
    gaps: content.gaps,
    activeBanks: content.activeBanks,
    values: content.values,
    cliSettings: content.cliSettings,
    cliCommands: content.cliCommands,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function parseJson(text: string): unknown {
  const [error, json] = attempt<unknown, Error>(() => JSON.parse(text));
  if (!error) return json;
  const code = text.includes(FORMAT_NAME) ? 'backupFileCutOff' : 'backupFileForeign';
  throw new BackupError(code, `Invalid JSON: ${error.message}`);
}

/** An unknown key is not an error: a restore lists it. */
function assertValuesFitCatalog({ values, apiVersion }: BackupContent): void {
  for (const [addressId, value] of Object.entries(values)) {
    const { key, bank } = parseAddressId(addressId);
    const def = getCatalog(apiVersion).get(key);
    if (!def) continue;
    const hasExpectedType = (def.type === 'text') === (typeof value === 'string');
    const hasExpectedScope = (def.bankKind === null) === (bank === null);
    if (hasExpectedType && hasExpectedScope) continue;
    throw new BackupError('backupFileDamaged', `Invalid addressId=${addressId} value=${value}`, {
      field: `values.${addressId}`,
    });
  }
}

export function parseBackupJson(text: string): BackupFile {
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    throw new BackupError('backupFileForeign', `JSON lacks format=${FORMAT_NAME}`);
  }
  const { formatVersion } = envelope.data;
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('backupFileTooNew', `Unsupported formatVersion=${formatVersion}`);
  }

  const file = backupFileSchema.safeParse(json);
  if (!file.success) {
    const field = file.error.issues[0]?.path.join('.') ?? '';
    throw new BackupError('backupFileDamaged', z.prettifyError(file.error), { field });
  }
  const { name, createdAt, ...content } = file.data;
  assertValuesFitCatalog(content);
  return { name, createdAtMs: Date.parse(createdAt), content };
}
