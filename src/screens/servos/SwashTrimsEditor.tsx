import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwashTiltDrawing } from '../../components/illustrations/SwashTiltDrawing';
import { GroupRows, type GroupEditorProps } from '../../components/settings/SettingGroups';
import { Row, Stack } from '../../components/Stack';
import { createAxisTarget, MIXER_INPUT_BY_AXIS } from '../../domain/bench/holdTarget';
import { getNumber, type SettingValues } from '../../domain/settings/settingValues';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { HoldPanel } from './HoldPanel';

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
      </Card>
      <HoldPanel
        target={LEVEL_TARGET}
        openLabel={t('servos.trims.open')}
        note={t('servos.trims.note')}
      />
      <GroupRows group={group} />
    </>
  );
}
