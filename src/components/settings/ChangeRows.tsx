import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAddressId, type SettingChange } from '../../domain/settings/settingValues';
import { describeChange, type ChangeContext } from '../../i18n/describeChange';
import { Button } from '../Button';
import { DividedRow } from '../lists/DividedRow';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SettingLabel } from './SettingLabel';

interface ChangeRowsProps {
  readonly changes: readonly SettingChange[];
  readonly context: ChangeContext;
  /** The number of rows until the pilot asks for all. */
  readonly initialCount: number;
  /** For rows under a heading that names their bank. */
  readonly isBankHidden?: boolean;
}

/** Label, bank and old → new for each change, as the content of a card. */
export function ChangeRows({
  changes,
  context,
  initialCount,
  isBankHidden = false,
}: ChangeRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, initialCount);

  return (
    <>
      {visibleChanges.map((change) => (
        <ChangeRow
          key={formatAddressId(change)}
          change={change}
          context={context}
          isBankHidden={isBankHidden}
        />
      ))}
      {visibleChanges.length < changes.length && (
        <Button
          variant="text"
          label={t('settingsPage.changeList.showAll', { count: changes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

interface ChangeRowProps {
  readonly change: SettingChange;
  readonly context: ChangeContext;
  readonly isBankHidden: boolean;
}

function ChangeRow({ change, context, isBankHidden }: ChangeRowProps) {
  const { t } = useTranslation();
  const { label, term, bankLabel, oldText, newText } = describeChange(change, context);
  const name = bankLabel ? `${label}, ${bankLabel}` : label;

  return (
    <DividedRow aria-label={t('settingsPage.changeList.change', { name, oldText, newText })}>
      <SettingLabel label={label} term={term} />
      <Row align="baseline">
        <Text color="textSecondary" style={styles.values}>
          {oldText} → <Text variant="button">{newText}</Text>
        </Text>
        {bankLabel && !isBankHidden && (
          <Text variant="caption" color="textSecondary">
            {bankLabel}
          </Text>
        )}
      </Row>
    </DividedRow>
  );
}

const styles = StyleSheet.create({ values: { flex: 1 } });
