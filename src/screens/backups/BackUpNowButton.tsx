import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { backUpNow } from '../../state/backup/backupActions';
import { useBackupState } from '../../state/backup/backupStore';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';

export function BackUpNowButton() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const isUsb = useSessionState((state) => state?.device.linkType === 'usb');
  const isRunning = useBackupState((state) => state.activity?.kind === 'manual');
  const [isAskingAboutCli, setIsAskingAboutCli] = useState(false);

  async function startBackup(includesCli: boolean) {
    setIsAskingAboutCli(false);
    if (await backUpNow(openModel, includesCli)) showToast(t('backups.done'));
  }

  return (
    <>
      <Button
        label={t('backups.backUpNow')}
        isFlexible
        isBusy={isRunning}
        isDisabled={isLocked}
        onPress={() => (isUsb ? setIsAskingAboutCli(true) : void startBackup(false))}
      />
      <Sheet
        isVisible={isAskingAboutCli && !isLocked}
        title={t('backups.usb.title')}
        onClose={() => setIsAskingAboutCli(false)}
      >
        <Text color="textSecondary">{t('backups.usb.message')}</Text>
        <Stack>
          <Button label={t('backups.usb.withoutRestart')} onPress={() => void startBackup(false)} />
          <Button
            variant="secondary"
            label={t('backups.usb.everything')}
            onPress={() => void startBackup(true)}
          />
        </Stack>
      </Sheet>
    </>
  );
}
