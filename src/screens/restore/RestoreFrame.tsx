import { useTranslation } from 'react-i18next';
import { ModelScreen } from '../../components/ModelScreen';
import type { ScreenProps } from '../../components/Screen';

export function RestoreFrame(
  props: Pick<ScreenProps, 'toolbar' | 'pinned' | 'isScrollable' | 'children'>,
) {
  const { t } = useTranslation();
  return <ModelScreen title={t('restore.title')} backLabel={t('common.back')} {...props} />;
}
