import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

interface RecoveryOptionsProps {
  readonly canWake: boolean;
  readonly onWake: () => void;
  readonly onConnectBoard: () => void;
}

/** What remains possible when the board answers but its flight controller is unusable. */
export function RecoveryOptions({ canWake, onWake, onConnectBoard }: RecoveryOptionsProps) {
  const { t } = useTranslation();
  const [isConfirmingWake, setIsConfirmingWake] = useState(false);

  return (
    <Section title={t('connect.otherOptions')}>
      {canWake && (
        <ListRow
          icon="power"
          title={t('connect.wake.title')}
          subtitle={t('connect.wake.hint')}
          onPress={() => setIsConfirmingWake(true)}
        />
      )}
      <ListRow
        icon="chip"
        title={t('connect.boardOnly.title')}
        subtitle={t('connect.boardOnly.hint')}
        onPress={onConnectBoard}
      />
      <ConfirmDialog
        isVisible={isConfirmingWake}
        isDestructive
        title={t('connect.wake.confirmTitle')}
        message={t('connect.wake.confirmMessage')}
        confirmLabel={t('connect.wake.confirm')}
        onConfirm={onWake}
        onCancel={() => setIsConfirmingWake(false)}
      />
    </Section>
  );
}
