import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showErrorToast, showToast } from '../../components/toast';
import { createDiagnosticsFile } from '../../state/phone/diagnostics';
import { useAppState } from '../../state/useAppState';

export function SupportSection({ hasHelpLink }: { readonly hasHelpLink: boolean }) {
  const { t } = useTranslation();
  const app = useAppState();
  const navigation = useNavigation();

  function shareDiagnostics() {
    const file = createDiagnosticsFile(app);
    if (file) app.services.shareFile(file).catch(showErrorToast);
    else showToast(t('appSettings.support.noDiagnostics'), 'info');
  }

  return (
    <Section title={t('appSettings.support.title')}>
      {hasHelpLink && (
        <ListRow
          icon="help-circle-outline"
          title={t('help.title')}
          subtitle={t('appSettings.support.helpHint')}
          onPress={() => navigation.navigate('AppHelp')}
        />
      )}
      <ListRow
        icon="share-variant-outline"
        title={t('appSettings.support.diagnostics')}
        subtitle={t('appSettings.support.diagnosticsHint')}
        onPress={shareDiagnostics}
      />
    </Section>
  );
}
