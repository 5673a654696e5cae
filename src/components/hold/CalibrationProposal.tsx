import { useTranslation } from 'react-i18next';
import type { ChangeSource } from '../../domain/history';
import type { SettingChange } from '../../domain/settings/settingValues';
import { useSavedValues } from '../../state/edits/edits';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Button } from '../Button';
import { ChangeList } from '../settings/ChangeList';
import { useSaveFlow } from '../settings/useSaveFlow';
import { Text } from '../Text';
import { useHoldState } from './useBenchHold';

interface CalibrationProposalProps {
  readonly changes: readonly SettingChange[];
  readonly source: ChangeSource;
  readonly onSaved: () => void;
}

export function CalibrationProposal({ changes, source, onSaved }: CalibrationProposalProps) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const { saveWithPrompts, isSaving } = useSaveFlow();
  const isLocked = useWriteLock() !== null;
  const isHoldActive = useHoldState().status !== 'idle';

  async function saveCalibration() {
    const result = await saveWithPrompts({ changes, source }, t('bench.calibration.saved'));
    if (result && isFullyVerified(result)) onSaved();
  }

  return (
    <>
      <Text color="textSecondary">{t('bench.calibration.proposal')}</Text>
      <ChangeList changes={changes} apiVersion={apiVersion} values={values} />
      <Button
        label={t('bench.calibration.save')}
        trailingIcon="check"
        isBusy={isSaving}
        isDisabled={isLocked || isHoldActive}
        onPress={() => void saveCalibration()}
      />
    </>
  );
}
