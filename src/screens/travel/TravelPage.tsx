import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BladeDrawing } from '../../components/illustrations/BladeDrawing';
import { TailDrawing } from '../../components/illustrations/TailDrawing';
import {
  GroupRows,
  SettingGroups,
  type GroupEditorProps,
} from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { TableRowEditor } from '../../components/settings/TableRowEditor';
import { getTravelRange, hasTailServo } from '../../domain/bench/holdTarget';
import { getOptionText } from '../../i18n/optionText';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { CalibrationEditor } from './CalibrationEditor';
import { CyclicEnvelopeCard } from './CyclicEnvelopeCard';

const EXTRA_ADDRESSES = [{ key: 'tail_rotor_mode', bank: null }];

const EDITORS = {
  collectiveTravel: CollectiveEditor,
  cyclicTravel: CyclicEditor,
  tailTravel: TailEditor,
  calibration: CalibrationEditor,
  mixerInputs: OtherInputsEditor,
};

export function TravelPage(parameters: SettingsPageParameters) {
  const isServoTail = useEditedValues(hasTailServo);
  return (
    <SettingsPage {...parameters} extraAddresses={EXTRA_ADDRESSES}>
      <SettingGroups
        editors={EDITORS}
        isSettingShown={(key) => key !== 'tail_motor_idle' || !isServoTail}
      />
    </SettingsPage>
  );
}

/** Shows the blade at its upper limit, or at the lower one while that is edited. */
function TravelCard({ axis }: { readonly axis: 'collective' | 'tail' }) {
  const travel = useEditedValues((values) => getTravelRange(values, axis));
  const savedTravel = getTravelRange(useSavedValues(), axis);
  if (!travel || !savedTravel) return null;
  const Drawing = axis === 'tail' ? TailDrawing : BladeDrawing;

  return (
    <Card>
      <Drawing
        degrees={
          travel.minDegrees === savedTravel.minDegrees ? travel.maxDegrees : travel.minDegrees
        }
        travel={travel}
        savedTravel={isEqual(travel, savedTravel) ? null : savedTravel}
        height={190}
      />
    </Card>
  );
}

function CollectiveEditor({ group }: GroupEditorProps) {
  return (
    <>
      <TravelCard axis="collective" />
      <GroupRows group={group} />
    </>
  );
}

function CyclicEditor({ group }: GroupEditorProps) {
  return (
    <>
      <CyclicEnvelopeCard />
      <GroupRows group={group} />
    </>
  );
}

function TailEditor({ group }: GroupEditorProps) {
  const isServoTail = useEditedValues(hasTailServo);
  return (
    <>
      {isServoTail && <TravelCard axis="tail" />}
      <GroupRows group={group} />
    </>
  );
}

function OtherInputsEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  return (
    <TableRowEditor
      group={group}
      description={t('travel.inputs.description')}
      pickerLabel={t('travel.inputs.picker')}
      getRowLabel={(rowId) => getOptionText('mixerInput', rowId)}
    />
  );
}
