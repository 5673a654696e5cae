import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SettingKey, SettingValues } from '../../domain/settings/settingValues';
import { useOpenModel } from '../../state/useWorkspace';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { Dot } from '../Dot';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SettingAnchor } from './SettingAnchor';
import { SettingRow } from './SettingRow';
import { useSettingsPage } from './settingsPageContext';
import { usePageEdits } from './usePageEdits';
import { useSettingsEditor } from './useSettingsEditor';

interface TableRowCardProps {
  readonly title: string;
  readonly subtitle: string;
  /** Shown beside the title. */
  readonly status?: ReactNode;
  readonly warning?: string | null;
  /** Every column of the row. */
  readonly settingKeys: readonly SettingKey[];
  /** The columns that open below the card, as plain rows. */
  readonly detailKeys: readonly SettingKey[];
  /** `added` and `removed` are relative to the controller's values. */
  readonly state: 'saved' | 'added' | 'removed';
  /** The edits that free a saved row. */
  readonly removalValues: SettingValues;
  readonly onSelectSwitch: () => void;
  readonly children?: ReactNode;
}

/** One row of a table that the pilot adds to and removes from: a switch or an adjustment. */
export function TableRowCard(props: TableRowCardProps) {
  const { title, subtitle, settingKeys, detailKeys, state } = props;
  const { t } = useTranslation();
  const { valuesStore } = useOpenModel();
  const { targetKey } = useSettingsPage();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const isModified = usePageEdits(settingKeys, (edits) => edits.length > 0);
  const hasMismatch = usePageEdits(settingKeys, (edits) =>
    edits.some((edit) => edit.state === 'mismatch'),
  );
  const [isExpanded, setIsExpanded] = useState(detailKeys.some((key) => key === targetKey));
  const isRemoved = state === 'removed';
  const warning = hasMismatch ? t('radio.row.mismatch') : !isRemoved && props.warning;

  const revertRow = () => editValues(pick(valuesStore.getState().values, settingKeys));
  const removeRow = () => (state === 'added' ? revertRow() : editValues(props.removalValues));

  return (
    <SettingAnchor settingKeys={settingKeys}>
      <Card>
        <Row>
          {isModified && <Dot label={t('settingsPage.row.modified')} />}
          <View style={styles.titles}>
            <Text variant="label" color={isRemoved ? 'textSecondary' : 'text'}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isRemoved ? t('radio.row.removed') : subtitle}
            </Text>
          </View>
          {!isRemoved && props.status}
          {!isReadOnly && (
            <IconButton
              icon={isRemoved ? 'undo' : 'trash-can-outline'}
              color={isRemoved ? 'accent' : 'textSecondary'}
              label={t(isRemoved ? 'radio.row.keep' : 'radio.row.remove', { name: title })}
              isDisabled={isLocked}
              onPress={isRemoved ? revertRow : removeRow}
              style={styles.iconButton}
            />
          )}
        </Row>
        {!isRemoved && props.children}
        {warning && (
          <Text role="alert" variant="captionStrong" color="warning">
            {warning}
          </Text>
        )}
        {!isRemoved && (
          <Row justify="space-between" isWrapping gap="xs" style={styles.actions}>
            {!isReadOnly && (
              <Button
                variant="text"
                icon="gesture-tap"
                label={t('radio.row.selectSwitch')}
                aria-label={t('radio.row.selectSwitchOf', { name: title })}
                isDisabled={isLocked}
                onPress={props.onSelectSwitch}
                style={styles.action}
              />
            )}
            <Button
              variant="text"
              trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={t('radio.row.details')}
              aria-label={t('radio.row.detailsOf', { name: title })}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.action}
            />
          </Row>
        )}
      </Card>
      {isExpanded &&
        !isRemoved &&
        detailKeys.map((key) => <SettingRow key={key} settingKey={key} />)}
    </SettingAnchor>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  // The touch targets extend into the card's padding.
  iconButton: { marginHorizontal: -spacing.sm },
  actions: { margin: -spacing.sm, marginTop: -spacing.xs },
  action: { paddingHorizontal: spacing.sm },
});
