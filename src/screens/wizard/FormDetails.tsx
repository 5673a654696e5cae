import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RescueTimeline } from '../../components/charts/RescueTimeline';
import { PointList } from '../../components/PointList';
import { ChangeList } from '../../components/settings/ChangeList';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TAIL_SERVO_NUMBER } from '../../domain/bench/servoTypes';
import { diffValues } from '../../domain/settings/settingValues';
import { getAnswer } from '../../domain/wizard/field';
import { getDeclaredServoTypes, isConfigured } from '../../domain/wizard/helicopter';
import { listGearPairs } from '../../domain/wizard/questions/motorQuestions';
import { requireNumber } from '../../domain/wizard/wizardContext';
import { useOpenModel } from '../../state/useWorkspace';
import { DemoServoNote } from './DemoHelpers';
import { LogMemoryCard } from './LogMemoryCard';
import { StyleChart } from './StyleChart';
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
    case 'gearing':
      return <GearRatios {...props} />;
    case 'motorSummary':
      return <PendingChanges {...props} />;
    case 'recording':
      return (
        <>
          <LogMemoryCard {...props} />
          <PendingChanges {...props} />
        </>
      );
    case 'motorRun':
    case 'motorFailsafe':
      return <Procedure name={props.question.name} />;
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
      <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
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

/** Follows the typed tooth counts, so that a wrong digit shows as an implausible ratio. */
function GearRatios({ context }: QuestionProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        {listGearPairs(context).map(([smallId, largeId]) => {
          const ratio = Number(getAnswer(context, largeId)) / Number(getAnswer(context, smallId));
          return (
            <Stack key={smallId} accessible isFlexible gap="xs" align="center">
              <Text variant="caption" color="textSecondary">
                {t(`wizard.gearRatios.${smallId === 'pinion' ? 'main' : 'tail'}`)}
              </Text>
              <Text variant="value">
                {Number.isFinite(ratio) && ratio > 0
                  ? t('wizard.gearRatios.value', { ratio: ratio.toFixed(2) })
                  : '—'}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}

function Procedure({ name }: { readonly name: 'motorRun' | 'motorFailsafe' }) {
  const { t } = useTranslation();
  return (
    <Card>
      <PointList isNumbered points={t(`wizard.procedures.${name}`, { returnObjects: true })} />
    </Card>
  );
}
