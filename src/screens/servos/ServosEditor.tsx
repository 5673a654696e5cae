import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { ServoCard } from './ServoCard';
import { ServoFlagsCard } from './ServoFlagsCard';
import { getServoNumber, isBusServo } from './servoNumbers';
import { ServoTypeCard } from './ServoTypeCard';

const SERVOS_PER_ROW = 4;
const DETAIL_COLUMNS = ['rneg', 'rpos', 'rate', 'speed'];

/** One servo at a time, starting at the one that Search asked for. */
export function ServosEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const keys = group.rows.map(({ key }) => key);
  const servoNumbers = uniq(keys.flatMap((key) => getServoNumber(key) ?? []));
  const editedNumbers = usePageEdits(keys, (edits) =>
    uniq(edits.map(({ key }) => getServoNumber(key))),
  );
  const [servoNumber, setServoNumber] = useState(
    getServoNumber(keys.find((key) => key === targetKey)) ?? editedNumbers[0] ?? 1,
  );

  const createOption = (number: number) => {
    const isEdited = editedNumbers.includes(number);
    return {
      value: number,
      label: String(number),
      accessibilityLabel: t(isEdited ? 'servos.modifiedServo' : 'servos.servo', { number }),
      trailingIcon: isEdited ? ('circle-medium' as const) : undefined,
    };
  };

  return (
    <>
      <SegmentedControl
        label={t('servos.picker')}
        options={servoNumbers.map(createOption)}
        maxColumnCount={SERVOS_PER_ROW}
        value={servoNumber}
        onChange={setServoNumber}
      />
      <ServoSettings key={servoNumber} servoNumber={servoNumber} />
    </>
  );
}

function ServoSettings({ servoNumber }: { readonly servoNumber: number }) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const servo = `servo.${servoNumber}`;
  const detailKeys = DETAIL_COLUMNS.map((column) => `${servo}.${column}`);
  const detailEditCount = usePageEdits(detailKeys, (edits) => edits.length);

  return (
    <>
      <ServoCard servoNumber={servoNumber} />
      {!isBusServo(servoNumber) && <ServoTypeCard servoNumber={servoNumber} />}
      <SettingRow settingKey={`${servo}.mid`} />
      <ServoFlagsCard servoNumber={servoNumber} />
      <SettingRow settingKey={`${servo}.min`} />
      <SettingRow settingKey={`${servo}.max`} />
      <Accordion
        title={t('servos.details')}
        value={
          detailEditCount > 0
            ? t('settingsPage.toolbar.changeCount', { count: detailEditCount })
            : undefined
        }
        isInitiallyExpanded={detailKeys.some((key) => key === targetKey)}
      >
        {detailKeys.map((key) => (
          <SettingRow key={key} settingKey={key} />
        ))}
      </Accordion>
    </>
  );
}
