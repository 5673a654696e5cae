import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { GroupRows, type GroupEditorProps } from '../../components/settings/SettingGroups';
import { useSetting } from '../../components/settings/useSetting';
import { SwitchRow } from '../../components/SwitchRow';
import { BLADE_AXES, MIXER_INPUT_BY_AXIS, type BladeAxis } from '../../domain/bench/holdTarget';
import { useOpenModel } from '../../state/useWorkspace';

export function CalibrationEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useOpenModel();
  return (
    <>
      {session && (
        <ListRow
          icon="ruler-square-compass"
          title={t('bench.calibration.open')}
          subtitle={t('bench.calibration.summary')}
          onPress={() => navigation.navigate('Calibration')}
        />
      )}
      {BLADE_AXES.map((axis) => (
        <DirectionRow key={axis} axis={axis} />
      ))}
      <GroupRows group={group} />
    </>
  );
}

/** An axis's direction is the sign of its calibration. */
function DirectionRow({ axis }: { readonly axis: BladeAxis }) {
  const { t } = useTranslation();
  const rate = useSetting(`${MIXER_INPUT_BY_AXIS[axis]}.rate`);
  if (!rate) return null;
  const value = Number(rate.value);
  return (
    <SwitchRow
      title={t(`travel.directions.${axis}.title`)}
      subtitle={t(`travel.directions.${axis}.check`)}
      isOn={value < 0}
      isDisabled={rate.isLocked || value === 0}
      onChange={() => rate.setValue(-value)}
    />
  );
}
