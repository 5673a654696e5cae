import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { OverrideBanner } from '../../components/hold/OverrideBanner';
import { SwashplateDrawing } from '../../components/illustrations/SwashplateDrawing';
import { ListRow } from '../../components/ListRow';
import {
  GroupRows,
  SettingGroups,
  type GroupEditorProps,
} from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { TableRowEditor } from '../../components/settings/TableRowEditor';
import { useSetting } from '../../components/settings/useSetting';
import { usesBusServos } from '../../domain/settings/busServos';
import { getOptionName } from '../../domain/settings/valueConversion';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useOpenModel } from '../../state/useWorkspace';
import { MixerRulesEditor } from './MixerRulesEditor';
import { getServoNumber, isBusServo } from './servoNumbers';
import { ServosEditor } from './ServosEditor';
import { SwashTrimsEditor, TRIM_DIRECTION_ADDRESSES } from './SwashTrimsEditor';

const EDITORS = {
  swashLayout: SwashLayoutEditor,
  servos: ServosEditor,
  swashTrims: SwashTrimsEditor,
  mixerRules: MixerRulesEditor,
  busServos: BusChannelsEditor,
};

export function ServosPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { model, session, valuesStore } = useOpenModel();
  const hasBusOutput = useStore(valuesStore, ({ values }) =>
    usesBusServos(values, model.apiVersion),
  );
  // Each bus servo costs a request of its own.
  const shouldReadKey = (key: string) => hasBusOutput || !isBusServo(getServoNumber(key));

  return (
    <SettingsPage
      {...parameters}
      extraAddresses={TRIM_DIRECTION_ADDRESSES}
      shouldReadKey={shouldReadKey}
    >
      <OverrideBanner />
      {session && (
        <ListRow
          icon="hand-back-right-outline"
          title={t('bench.title')}
          subtitle={t('bench.summary')}
          onPress={() => navigation.navigate('BenchHold', { backLabel: t('servos.shortTitle') })}
        />
      )}
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}

function SwashLayoutEditor({ group }: GroupEditorProps) {
  const swashType = useSetting('swash_type');
  const rotorDirection = useSetting('main_rotor_dir');
  return (
    <>
      {swashType && rotorDirection && (
        <Card>
          <SwashplateDrawing
            swashType={getOptionName(swashType.def, swashType.value) ?? ''}
            rotorDirection={getOptionName(rotorDirection.def, rotorDirection.value)}
            height={190}
          />
        </Card>
      )}
      <GroupRows group={group} />
    </>
  );
}

function BusChannelsEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  return (
    <TableRowEditor
      group={group}
      description={t('servos.bus.description')}
      pickerLabel={t('servos.bus.picker')}
      getRowLabel={(rowId) => t('servos.bus.channel', { number: Number(rowId) + 1 })}
    />
  );
}
