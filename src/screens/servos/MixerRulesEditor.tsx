import { mapKeys, range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import { MIXER_RULE_COUNT } from '../../domain/settings/identifiers/mixer';
import { getNumber, type SettingValues } from '../../domain/settings/settingValues';
import { getOptionName } from '../../domain/settings/valueConversion';
import { useEditedValues } from '../../state/edits/useEditedValues';

const UNUSED_RULE = { operation: 0, input: 0, output: 0, weight: 0, offset: 0 };

/** It adds to no output, so it does nothing until the pilot chooses one. */
const NEW_RULE = { ...UNUSED_RULE, operation: 2, weight: 1000 };

function getRuleValues(ruleIndex: number, rule: typeof UNUSED_RULE): SettingValues {
  return mapKeys(rule, (_value, column) => `mixer_rule.${ruleIndex}.${column}`);
}

function listUsedIndexes(values: SettingValues): number[] {
  return range(MIXER_RULE_COUNT).filter((index) =>
    getNumber(values, `mixer_rule.${index}.operation`),
  );
}

/** Rules run in order, so a new one goes after the last, or else into the first gap. */
function findFreeIndex(usedIndexes: readonly number[]): number | undefined {
  const nextIndex = (usedIndexes.at(-1) ?? -1) + 1;
  if (nextIndex < MIXER_RULE_COUNT) return nextIndex;
  return range(MIXER_RULE_COUNT).find((index) => !usedIndexes.includes(index));
}

export function MixerRulesEditor() {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const usedIndexes = useEditedValues(listUsedIndexes);
  const [expandedIndex, setExpandedIndex] = useState(
    usedIndexes.find((index) => targetKey?.startsWith(`mixer_rule.${index}.`)),
  );
  const freeIndex = findFreeIndex(usedIndexes);

  function addRule(ruleIndex: number) {
    editValues(getRuleValues(ruleIndex, NEW_RULE));
    setExpandedIndex(ruleIndex);
  }

  return (
    <>
      {usedIndexes.length === 0 && (
        <Card>
          <Text variant="label">{t('servos.rules.empty')}</Text>
          <Text color="textSecondary">{t('servos.rules.description')}</Text>
        </Card>
      )}
      {usedIndexes.map((ruleIndex) => (
        <MixerRule
          key={ruleIndex}
          ruleIndex={ruleIndex}
          isExpanded={ruleIndex === expandedIndex}
          onExpansionChange={(isExpanded) => setExpandedIndex(isExpanded ? ruleIndex : undefined)}
        />
      ))}
      {!isReadOnly && freeIndex !== undefined && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('servos.rules.add')}
          isDisabled={isLocked}
          onPress={() => addRule(freeIndex)}
        />
      )}
    </>
  );
}

interface MixerRuleProps {
  readonly ruleIndex: number;
  readonly isExpanded: boolean;
  readonly onExpansionChange: (isExpanded: boolean) => void;
}

function MixerRule({ ruleIndex, isExpanded, onExpansionChange }: MixerRuleProps) {
  const { t } = useTranslation();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const unusedValues = getRuleValues(ruleIndex, UNUSED_RULE);
  const keys = Object.keys(unusedValues);
  const isModified = usePageEdits(keys, (edits) => edits.length > 0);
  const operation = useSetting(`mixer_rule.${ruleIndex}.operation`);
  const input = useSetting(`mixer_rule.${ruleIndex}.input`);
  const output = useSetting(`mixer_rule.${ruleIndex}.output`);
  const weight = useSetting(`mixer_rule.${ruleIndex}.weight`);
  if (!operation || !input || !output || !weight) return null;
  const number = ruleIndex + 1;
  const drivesMotor = getOptionName(output.def, output.value)?.startsWith('M');

  return (
    <Accordion
      title={
        output.value === UNUSED_RULE.output
          ? t('servos.rules.noOutput')
          : t('servos.rules.title', { input: input.valueText, output: output.valueText })
      }
      subtitle={t('servos.rules.subtitle', {
        number,
        operation: operation.valueText,
        weight: weight.valueText,
      })}
      value={isModified ? t('settingsPage.row.modified') : undefined}
      isExpanded={isExpanded}
      onChange={onExpansionChange}
    >
      {drivesMotor && <Banner tone="warning" message={t('servos.rules.motorWarning')} />}
      {keys.map((key) => (
        <SettingRow key={key} settingKey={key} />
      ))}
      {!isReadOnly && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('servos.rules.remove', { number })}
          isDisabled={isLocked}
          onPress={() => editValues(unusedValues)}
        />
      )}
    </Accordion>
  );
}
