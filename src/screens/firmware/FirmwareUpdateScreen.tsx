import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../components/toast';
import { getFirmwareUpdate } from '../../state/firmware/firmwareUpdate';
import type { Session } from '../../state/session/session';
import { useAppState } from '../../state/useAppState';
import { useWorkspace } from '../../state/useWorkspace';
import { UpdateForm } from './UpdateForm';
import { UpdateProgressView } from './UpdateProgressView';
import { UpdateResultView } from './UpdateResultView';

export function FirmwareUpdateScreen() {
  const { session } = useWorkspace();
  return session && <FirmwareUpdateFlow session={session} />;
}

function FirmwareUpdateFlow({ session }: { readonly session: Session }) {
  const { t } = useTranslation();
  const update = getFirmwareUpdate(useAppState(), session);
  const { image, progress, result } = useStore(update.store);

  usePreventRemove(progress !== null, () => showToast(t('firmware.cannotLeave'), 'info'));

  if (image && progress) {
    return (
      <UpdateProgressView session={session} update={update} image={image} progress={progress} />
    );
  }
  if (result) return <UpdateResultView update={update} result={result} />;
  return <UpdateForm session={session} update={update} />;
}
