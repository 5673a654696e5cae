import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { hasCliContent } from '../../domain/backup/backup';
import type { RestorePreview } from '../../state/backup/restoreFlow';

interface CliOptionProps {
  readonly preview: RestorePreview;
  readonly isDisabled: boolean;
  readonly onConfirm: () => void;
}

/** Offers to read the CLI as well, if the backup holds its settings and the link reaches it. */
export function CliOption({ preview, isDisabled, onConfirm }: CliOptionProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { content, current, linkType } = preview;
  if (linkType !== 'usb' || !hasCliContent(content) || hasCliContent(current)) return null;

  return (
    <>
      <ListRow
        aria-label={t('restore.cli.include')}
        icon="console"
        title={t('restore.cli.include')}
        subtitle={t('restore.cli.includeHint')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('restore.cli.confirmTitle')}
        message={t('restore.cli.confirmMessage')}
        confirmLabel={t('restore.cli.confirm')}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
