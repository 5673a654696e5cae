import { zipObject } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BYPASS_CURVE_KEYS, mirrorCurve } from '../../domain/power/governor';
import { getNumber, type SettingValues } from '../../domain/settings/settingValues';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { BypassCurveChart } from './BypassCurveChart';

function getPoints(values: SettingValues): number[] {
  return BYPASS_CURVE_KEYS.flatMap((key) => getNumber(values, key) ?? []);
}

/** A tap selects a point and the row below edits it, so scrolling over the chart changes nothing. */
export function BypassCurveEditor() {
  const { t } = useTranslation();
  const { targetKey = '' } = useSettingsPage();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const points = useEditedValues(getPoints);
  const savedPoints = getPoints(useSavedValues());
  const [selectedIndex, setSelectedIndex] = useState(
    Math.max(BYPASS_CURVE_KEYS.indexOf(targetKey), 0),
  );
  const selectedKey = BYPASS_CURVE_KEYS[selectedIndex];
  const selectedPoint = points[selectedIndex];
  if (selectedKey === undefined || selectedPoint === undefined) return null;

  const setPoints = (newPoints: number[]) =>
    editValues(zipObject([...BYPASS_CURVE_KEYS], newPoints));

  return (
    <>
      <Card>
        <Text color="textSecondary">{t('governor.bypass.description')}</Text>
        <BypassCurveChart
          points={points}
          savedPoints={savedPoints}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
      <SettingRow key={selectedKey} settingKey={selectedKey} />
      {!isReadOnly && (
        <Row isWrapping>
          <Button
            isFlexible
            variant="secondary"
            label={t('governor.bypass.flatten')}
            accessibilityHint={t('governor.bypass.flattenHint')}
            isDisabled={isLocked}
            onPress={() => setPoints(points.map(() => selectedPoint))}
          />
          <Button
            isFlexible
            variant="secondary"
            label={t('governor.bypass.mirror')}
            accessibilityHint={t('governor.bypass.mirrorHint')}
            isDisabled={isLocked}
            onPress={() => setPoints(mirrorCurve(points, selectedIndex))}
          />
        </Row>
      )}
    </>
  );
}
