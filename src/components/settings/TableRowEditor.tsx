import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTableKey } from '../../domain/settings/pages/keyPattern';
import type { SettingKey } from '../../domain/settings/settingValues';
import { Card } from '../Card';
import { Text } from '../Text';
import { SelectField } from './SelectField';
import type { GroupEditorProps } from './SettingGroups';
import { SettingRow } from './SettingRow';
import { useSettingsPage } from './settingsPageContext';
import { usePageEdits } from './usePageEdits';

interface TableRowEditorProps extends GroupEditorProps {
  readonly description: string;
  readonly pickerLabel: string;
  readonly getRowLabel: (rowId: string) => string;
}

function getRowId(key: SettingKey): string {
  return parseTableKey(key)?.rowId ?? key;
}

/** Shows a long table one row at a time, starting at the row that Search asked for. */
export function TableRowEditor({
  group,
  description,
  pickerLabel,
  getRowLabel,
}: TableRowEditorProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const keys = group.rows.map(({ key }) => key);
  const editedRowIds = usePageEdits(keys, (edits) => uniq(edits.map(({ key }) => getRowId(key))));
  const [rowId, setRowId] = useState(() => {
    const initialKey = keys.find((key) => key === targetKey);
    return initialKey ? getRowId(initialKey) : (editedRowIds[0] ?? getRowId(keys[0] ?? ''));
  });

  const options = uniq(keys.map(getRowId)).map((value) => ({
    value,
    label: getRowLabel(value),
    description: editedRowIds.includes(value) ? t('settingsPage.row.modified') : undefined,
  }));

  return (
    <>
      <Card>
        <Text color="textSecondary">{description}</Text>
        <SelectField
          isLabelHidden
          label={pickerLabel}
          options={options}
          value={rowId}
          isDisabled={false}
          onChange={setRowId}
        />
      </Card>
      {keys
        .filter((key) => getRowId(key) === rowId)
        .map((key) => (
          <SettingRow key={key} settingKey={key} />
        ))}
    </>
  );
}
