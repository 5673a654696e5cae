import { clamp, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HoldButtons } from '../../components/hold/HoldButtons';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { ServoArmDrawing } from '../../components/illustrations/ServoArmDrawing';
import { Stepper } from '../../components/settings/Stepper';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_HOLD_DEGREES } from '../../domain/bench/holdTarget';
import { getServoArmRange } from '../../domain/bench/servoTypes';
import { formatDegrees } from '../../i18n/formatDegrees';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { isBusServo } from './servoNumbers';
import { getServoRole } from './servoRole';

const ARM_STEP_DEGREES = 5;

/** The servo's job and travel, with the controls that hold its arm at an angle. */
export function ServoCard({ servoNumber }: { readonly servoNumber: number }) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const writeLock = useWriteLock();
  const [isHoldShown, setIsHoldShown] = useState(false);
  const [degrees, setDegrees] = useState(0);
  const savedTravel = getServoArmRange(useSavedValues(), servoNumber);
  const { role, travel } = useEditedValues((values) => ({
    role: getServoRole(values, apiVersion, servoNumber),
    travel: getServoArmRange(values, servoNumber),
  }));
  const target = { kind: 'servo', servoNumber, degrees } as const;

  return (
    <>
      <Card>
        <Text variant="label">
          {t('servos.servo', { number: servoNumber })}{' '}
          <Text color="textSecondary">· {t(`servos.roles.${role}`)}</Text>
        </Text>
        <ServoArmDrawing
          degrees={travel ? clamp(degrees, travel.minDegrees, travel.maxDegrees) : degrees}
          travel={travel}
          savedTravel={isEqual(travel, savedTravel) ? null : savedTravel}
          height={190}
        />
        {!isHoldShown && writeLock !== 'review' && !isBusServo(servoNumber) && (
          <Button
            variant="secondary"
            icon="hand-back-right-outline"
            label={t('servos.hold.open')}
            isDisabled={writeLock !== null}
            onPress={() => setIsHoldShown(true)}
          />
        )}
      </Card>
      {isHoldShown && (
        <HoldSafetyGate>
          <Card>
            <Stepper
              label={t('servos.hold.angle')}
              value={degrees}
              min={-MAX_HOLD_DEGREES.servo}
              max={MAX_HOLD_DEGREES.servo}
              step={ARM_STEP_DEGREES}
              isDisabled={writeLock !== null}
              onValueChange={setDegrees}
            >
              <Text variant="title" align="center">
                {formatDegrees(degrees, 0)}
              </Text>
              <HoldStatus shownTarget={target} />
            </Stepper>
            <Row isWrapping>
              <HoldButtons target={target} />
            </Row>
            <Text variant="caption" color="textSecondary" align="center">
              {t('servos.hold.note')}
            </Text>
          </Card>
        </HoldSafetyGate>
      )}
    </>
  );
}
