import { clamp, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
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
import { sizes } from '../../theme/tokens';
import { HoldPanel } from './HoldPanel';
import { isBusServo } from './servoNumbers';
import { getServoRole } from './servoRole';

const ARM_STEP_DEGREES = 5;

/** The servo's job and travel, with the controls that hold its arm at an angle. */
export function ServoCard({ servoNumber }: { readonly servoNumber: number }) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const isLocked = useWriteLock() !== null;
  const [degrees, setDegrees] = useState(0);
  const savedTravel = getServoArmRange(useSavedValues(), servoNumber);
  const { role, travel } = useEditedValues((values) => ({
    role: getServoRole(values, apiVersion, servoNumber),
    travel: getServoArmRange(values, servoNumber),
  }));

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
      </Card>
      {!isBusServo(servoNumber) && (
        <HoldPanel
          target={{ kind: 'servo', servoNumber, degrees }}
          openLabel={t('servos.hold.open')}
          note={t('servos.hold.note')}
        >
          <Stepper
            label={t('servos.hold.angle')}
            value={degrees}
            min={-MAX_HOLD_DEGREES.servo}
            max={MAX_HOLD_DEGREES.servo}
            step={ARM_STEP_DEGREES}
            isDisabled={isLocked}
            onValueChange={setDegrees}
          >
            <Row justify="center" style={{ minHeight: sizes.touchTarget }}>
              <Text aria-live="polite" variant="title">
                {formatDegrees(degrees, 0)}
              </Text>
            </Row>
          </Stepper>
        </HoldPanel>
      )}
    </>
  );
}
