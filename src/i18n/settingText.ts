import { memoize } from 'es-toolkit';
import { RATES_TYPES } from '../domain/rates/rateProfile';
import { parseTableKey } from '../domain/settings/pages/keyPattern';
import type { GroupId } from '../domain/settings/pages/pageLayouts';
import type { PageId } from '../domain/settings/settingDef';
import { getNumber, type SettingKey, type SettingValues } from '../domain/settings/settingValues';
import { settings } from './en/settings/settings';
import type { SettingText } from './en/settings/settingTexts';
import { i18n } from './i18n';
import { getRowName } from './rowNames';

type TextId = keyof typeof settings;

interface TextRequest {
  readonly textId: TextId;
  readonly replace: Record<string, string>;
}

const RATE_CURVE_KEY = /^(roll|pitch|yaw|collective)_(rc_rate|srate)$/;

function isTextId(textId: string): textId is TextId {
  return textId in settings;
}

/** Converts `servo.*.mid` to `servo_row_mid`, because i18next reserves punctuation in keys. */
function formatTextId(keyOrPattern: string): string {
  return keyOrPattern.replace('*', 'row').replace(']', '').replace(/[.[]/g, '_');
}

/** i18next translates each field of an object separately, which is slow for a page of rows. */
const translateText = memoize(
  ({ textId, replace }: TextRequest): SettingText =>
    i18n.t(`settings.${textId}`, { returnObjects: true, replace }),
  { getCacheKey: (request) => JSON.stringify([i18n.language, request]) },
);

function findText(textId: string, replace?: Record<string, string>): SettingText | undefined {
  if (!isTextId(textId)) return undefined;
  if (replace) return translateText({ textId, replace });
  return i18n.getResource(i18n.language, 'translation', `settings.${textId}`) as SettingText;
}

/** Returns whether the label and the term of `key` differ between rates types. */
export function dependsOnRatesType(key: SettingKey): boolean {
  return RATE_CURVE_KEY.test(key);
}

function findRatesTypeText(key: SettingKey, ratesType: number): SettingText | undefined {
  const [, axis, field] = RATE_CURVE_KEY.exec(key) ?? [];
  const typeName = RATES_TYPES[ratesType];
  if (!typeName || !field) return undefined;
  if (axis !== 'roll' && axis !== 'pitch' && axis !== 'yaw') return findText(`${typeName}_${key}`);

  const text = findText(`${typeName}_rotation_${field}`, {
    axis: i18n.t(`settingWords.rotationAxes.${axis}`),
  });
  return text && { ...text, term: i18n.t(`settingWords.axisTerms.${axis}`, { term: text.term }) };
}

function findTableRowText(key: SettingKey): SettingText | undefined {
  const tableKey = parseTableKey(key);
  return tableKey && findText(formatTextId(tableKey.pattern), { row: getRowName(tableKey) });
}

/**
 * Returns the texts of a setting. With `values` and `bank`, the texts of a rate curve value follow
 * that bank's rates type. An unknown `key` is its own label.
 */
export function getSettingText(
  key: SettingKey,
  values: SettingValues = {},
  bank: number | null = null,
): SettingText {
  const ratesType = getNumber(values, 'rates_type', bank);
  return (
    (ratesType === undefined ? undefined : findRatesTypeText(key, ratesType)) ??
    findText(formatTextId(key)) ??
    findTableRowText(key) ?? {
      label: key,
      ...i18n.t('settingWords.unknownSetting', { returnObjects: true }),
    }
  );
}

export function getPageTitle(pageId: PageId): string {
  return i18n.t(`pageTitles.${pageId}`);
}

export function getGroupTitle(groupId: GroupId): string {
  return i18n.t(`groupTitles.${groupId}`);
}
