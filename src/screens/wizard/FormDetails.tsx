import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RatesChart } from '../../components/charts/RatesChart';
import { RescueTimeline } from '../../components/charts/RescueTimeline';
import { ChangeList } from '../../components/settings/ChangeList';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TAIL_SERVO_NUMBER } from '../../domain/bench/servoTypes';
import { diffValues } from '../../domain/settings/settingValues';
import { getAnswer } from '../../domain/wizard/field';
import { getDeclaredServoTypes, isConfigured } from '../../domain/wizard/helicopter';
import { createStyleProfile, listFlyableBanks } from '../../domain/wizard/questions/ratesQuestions';
import { requireNumber } from '../../domain/wizard/wizardContext';
import { useOpenModel } from '../../state/useWorkspace';
import { DemoServoNote } from './DemoHelpers';
import type { QuestionProps } from './useWizard';

/** What a question shows between its explanation and its fields. */
export function FormDetails(props: QuestionProps) {
  switch (props.question.name) {
    case 'start':
      return <ControllerFacts {...props} />;
    case 'swashServoType':
    case 'tailServoType':
      return <DemoServoNote />;
    case 'plugServos':
      return <ServoPulses {...props} />;
    case 'motorSummary':
    case 'recording':
      return <PendingChanges {...props} />;
    case 'flyingStyle':
      return <StyleChart {...props} />;
    case 'rescuePhases':
      return <RescueTimeline bank={props.context.status.activeBanks.pid} />;
    default:
      return null;
  }
}

function ControllerFacts({ context }: QuestionProps) {
  const { t } = useTranslation();
  const { firmwareVersion, controllerUid } = useOpenModel().model;
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('wizard.controller', { version: firmwareVersion, uid: controllerUid })}
      </Text>
      {isConfigured(context) && (
        <Banner
          tone="warning"
          title={t('wizard.configured.title')}
          message={t('wizard.configured.message')}
        />
      )}
    </>
  );
}

function ServoPulses({ context }: QuestionProps) {
  const { t } = useTranslation();
  const servoNumbers = Object.keys(getDeclaredServoTypes(context)).map(Number);
  return (
    <Card>
      {servoNumbers.map((servoNumber) => (
        <Row key={servoNumber} accessible justify="space-between" isWrapping>
          <Text color="textSecondary">
            {t(`wizard.servoPulses.${servoNumber === TAIL_SERVO_NUMBER ? 'tailServo' : 'servo'}`, {
              servoNumber,
            })}
          </Text>
          <Text variant="label">
            {t('wizard.servoPulses.value', {
              centreUs: requireNumber(context, `servo.${servoNumber}.mid`),
              rateHz: requireNumber(context, `servo.${servoNumber}.rate`),
            })}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function PendingChanges({ question, context }: QuestionProps) {
  const { t } = useTranslation();
  const { values, apiVersion } = context;
  const changes = diffValues(values, question.getValues?.(context) ?? {});
  if (changes.length === 0) return <Banner tone="success" message={t('wizard.noChanges')} />;
  return <ChangeList changes={changes} apiVersion={apiVersion} values={values} />;
}

/** The first bank's curves, and dashed those of the last bank with another style. */
function StyleChart({ context }: QuestionProps) {
  const { t } = useTranslation();
  const [firstBank = 0, ...otherBanks] = listFlyableBanks(context, 'rate');
  const getStyle = (bank: number) => getAnswer(context, 'flyingStyle', bank);
  const otherBank = otherBanks.filter((bank) => getStyle(bank) !== getStyle(firstBank)).at(-1);
  const referenceProps = otherBank !== undefined && {
    referenceProfile: createStyleProfile(context, otherBank),
    referenceLabel: t('wizard.fields.labels.flyingStyle', { bankNumber: otherBank + 1 }),
  };
  return (
    <Card>
      <RatesChart profile={createStyleProfile(context, firstBank)} {...referenceProps} />
    </Card>
  );
}
