import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { useOpenModel } from '../../state/useWorkspace';

/** Offers the prepared changes on Model home. Renders nothing if there are none. */
export function PreparedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, preparedStore } = useOpenModel();
  const count = useStore(preparedStore, ({ changes }) => changes.length);
  if (count === 0) return null;

  return (
    <ListRow
      icon="playlist-check"
      title={t('prepare.count', { count })}
      titleColor="accent"
      subtitle={session ? t('prepare.offer') : t('prepare.waiting')}
      onPress={() => navigation.navigate('Prepared')}
    />
  );
}
