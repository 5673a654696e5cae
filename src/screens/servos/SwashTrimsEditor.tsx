import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HoldButtons } from '../../components/hold/HoldButtons';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { SwashTiltDrawing } from '../../components/illustrations/SwashTiltDrawing';
import { GroupRows, type GroupEditorProps } from '../../components/settings/SettingGroups';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createAxisTarget, MIXER_INPUT_BY_AXIS } from '../../domain/bench/holdTarget';
import { getNumber, type SettingValues } from '../../domain/settings/settingValues';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useWriteLock } from '../../state/useWorkspace';

const TRIM_AXES = ['roll', 'pitch', 'collective'] as const;
const LEVEL_TARGET = createAxisTarget('collective', 0);

/** The trim at which the drawing reaches its largest movement. */
const FULL_DRAWN_TRIM = 200;

export const TRIM_DIRECTION_ADDRESSES = TRIM_AXES.map((axis) => ({
  key: `${MIXER_INPUT_BY_AXIS[axis]}.rate`,
  bank: null,
}));

/** The mixer adds a trim after the axis's direction, so on a reversed axis it acts in reverse. */
function listDrawnTrims(values: SettingValues): number[] {
  return TRIM_AXES.map((axis) => {
    const trim = getNumber(values, `swash_${axis}_trim`) ?? 0;
    const isReversed = (getNumber(values, `${MIXER_INPUT_BY_AXIS[axis]}.rate`) ?? 0) < 0;
    return (isReversed ? -trim : trim) / FULL_DRAWN_TRIM;
  });
}

export function SwashTrimsEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const writeLock = useWriteLock();
  const [isHoldShown, setIsHoldShown] = useState(false);
  const [roll, pitch, lift] = useEditedValues(listDrawnTrims);

  return (
    <>
      <Card>
        <Row>
          <Stack isFlexible>
            <SwashTiltDrawing view="rear" tilt={roll} lift={lift} height={130} />
          </Stack>
          <Stack isFlexible>
            <SwashTiltDrawing view="side" tilt={pitch} lift={lift} height={130} />
          </Stack>
        </Row>
        {!isHoldShown && writeLock !== 'review' && (
          <Button
            variant="secondary"
            icon="hand-back-right-outline"
            label={t('servos.trims.open')}
            isDisabled={writeLock !== null}
            onPress={() => setIsHoldShown(true)}
          />
        )}
      </Card>
      {isHoldShown && (
        <HoldSafetyGate>
          <Card>
            <HoldStatus shownTarget={LEVEL_TARGET} />
            <Row isWrapping>
              <HoldButtons target={LEVEL_TARGET} holdLabel={t('servos.trims.hold')} />
            </Row>
            <Text variant="caption" color="textSecondary" align="center">
              {t('servos.trims.note')}
            </Text>
          </Card>
        </HoldSafetyGate>
      )}
      <GroupRows group={group} />
    </>
  );
}
