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

export function DeleteRow({ title, onPress }: ActionRowProps & { readonly title?: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="trash-can-outline"
      iconColor="danger"
      title={title ?? t('common.delete')}
      titleColor="danger"
      trailing={null}
      onPress={onPress}
    />
  );
}
