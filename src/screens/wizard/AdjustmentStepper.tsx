import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getSettingDef } from '../../domain/settings/catalog';
import {
  COARSE_STEP_COUNT,
  getSteppedValues,
  type Adjustment,
} from '../../domain/wizard/adjustment';
import { requireNumber, type WizardContext } from '../../domain/wizard/wizardContext';
import { formatSettingValue } from '../../i18n/settingValueText';
import { saveCorrection } from '../../state/wizard/wizardActions';
import { useWizard } from './useWizard';

interface AdjustmentStepperProps {
  readonly adjustment: Adjustment;
  readonly context: WizardContext;
}

/** Each step is saved at once, because only the controller's value moves the servo. */
export function AdjustmentStepper(props: AdjustmentStepperProps) {
  const { t } = useTranslation();
  const { adjustment, context } = props;
  const { key, scale, subject } = adjustment;
  const valueText = formatSettingValue(
    getSettingDef(context.apiVersion, key),
    requireNumber(context, key),
  );
  const label = t(`wizard.adjustment.subjects.${subject}`);
  const isAtLimit = [-1, 1].some((stepCount) => !getSteppedValues(context, adjustment, stepCount));

  return (
    <Card>
      <Row gap="xs">
        <StepButton {...props} icon="chevron-double-left" stepCount={-COARSE_STEP_COUNT} />
        <StepButton {...props} icon="chevron-left" stepCount={-1} />
        <Stack isFlexible>
          <Text
            aria-live="polite"
            aria-label={`${label}: ${valueText}`}
            variant="button"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {valueText}
          </Text>
        </Stack>
        <StepButton {...props} icon="chevron-right" stepCount={1} />
        <StepButton {...props} icon="chevron-double-right" stepCount={COARSE_STEP_COUNT} />
      </Row>
      <Row aria-hidden>
        <Text variant="caption" color="textSecondary" style={styles.end}>
          {t(`wizard.adjustment.scales.${scale}.negative`)}
        </Text>
        <Text variant="captionStrong">{label}</Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.end}>
          {t(`wizard.adjustment.scales.${scale}.positive`)}
        </Text>
      </Row>
      {isAtLimit && subject !== 'limit' && (
        <Text role="alert" variant="caption" color="warning">
          {t('wizard.adjustment.atLimit')}
        </Text>
      )}
    </Card>
  );
}

interface StepButtonProps extends AdjustmentStepperProps {
  readonly icon: IconName;
  readonly stepCount: number;
}

function StepButton({ adjustment, context, icon, stepCount }: StepButtonProps) {
  const { t } = useTranslation();
  const { startAction, isDisabled } = useWizard();
  const values = getSteppedValues(context, adjustment, stepCount);
  const side = stepCount < 0 ? 'negative' : 'positive';
  const size = Math.abs(stepCount) === COARSE_STEP_COUNT ? 'coarseStep' : 'fineStep';
  const direction = t(`wizard.adjustment.scales.${adjustment.scale}.${side}`);
  return (
    <IconButton
      icon={icon}
      fill="page"
      label={t(`wizard.adjustment.${size}`, { direction })}
      isDisabled={isDisabled || !values}
      onPress={() => startAction((openModel) => saveCorrection(openModel, values ?? {}))}
    />
  );
}

const styles = StyleSheet.create({ end: { flex: 1 } });
