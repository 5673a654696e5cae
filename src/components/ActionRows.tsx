import { useTranslation } from 'react-i18next';
import { ListRow } from './ListRow';

interface ActionRowProps {
  readonly onPress: () => void;
}

export function RenameRow({ onPress }: ActionRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow icon="pencil-outline" title={t('common.rename')} trailing={null} onPress={onPress} />
  );
}

interface DeleteRowProps extends ActionRowProps {
  readonly title?: string;
  readonly isDisabled?: boolean;
}

export function DeleteRow({ title, isDisabled, onPress }: DeleteRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="trash-can-outline"
      iconColor="danger"
      title={title ?? t('common.delete')}
      titleColor="danger"
      isDisabled={isDisabled}
      trailing={null}
      onPress={onPress}
    />
  );
}
