import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RoleDiagram } from '../../components/illustrations/RoleDiagram';
import { Text } from '../../components/Text';
import { useSessionState } from '../../state/useWorkspace';

export function NoControllerCard() {
  const { t } = useTranslation();
  const device = useSessionState((state) => state?.device);
  if (!device) return null;

  const reason = device.role === 'simInterface' ? 'simInterface' : 'boardOnly';
  return (
    <Card>
      <RoleDiagram role={device.role} />
      <Text>{t(`home.noController.${reason}`)}</Text>
      <Text variant="caption" color="textSecondary">
        {t('home.boardFirmware', { version: device.firmwareVersion })}
      </Text>
    </Card>
  );
}
