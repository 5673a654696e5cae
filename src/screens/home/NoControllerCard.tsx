import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSessionState } from '../../state/useWorkspace';

export function NoControllerCard() {
  const { t } = useTranslation();
  const isSimInterface = useSessionState((state) => state?.device.role === 'simInterface');
  return (
    <Banner message={t(isSimInterface ? 'home.noController.simInterface' : 'home.noController.boardOnly')} />
  );
}
