import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from './Screen';

/** The frame of every page of an open model. */
export function ModelScreen(props: Omit<ScreenProps, 'indicator'>) {
  const { t } = useTranslation();
  return <Screen backLabel={t('controls.home')} {...props} />;
}
