import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ModelScreen } from '../../components/ModelScreen';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import type { UpdateResult } from '../../domain/firmware/updateProgress';
import { describeError } from '../../i18n/describeError';
import type { FirmwareUpdate } from '../../state/firmware/firmwareUpdate';
import { spacing } from '../../theme/tokens';

interface UpdateResultViewProps {
  readonly update: FirmwareUpdate;
  readonly result: UpdateResult;
}

export function UpdateResultView({ update, result }: UpdateResultViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Otherwise the next visit would open on this result instead of the form.
  useEffect(
    () => navigation.addListener('beforeRemove', () => update.dismissResult()),
    [navigation, update],
  );

  function dismissResult() {
    if (result.outcome === 'updated') navigation.goBack();
    else update.dismissResult();
  }

  return (
    <ModelScreen
      title={t('firmware.screenTitle')}
      toolbar={
        <Toolbar>
          <Button
            isFlexible
            label={t(`firmware.result.actions.${result.outcome}`)}
            onPress={dismissResult}
          />
        </Toolbar>
      }
    >
      <ResultMessage result={result} />
    </ModelScreen>
  );
}

function ResultMessage({ result }: { readonly result: UpdateResult }) {
  const { t } = useTranslation();
  const title = t(`firmware.result.${result.outcome}`);
  switch (result.outcome) {
    case 'updated':
      return (
        <EmptyState
          icon="check"
          color="success"
          title={title}
          message={t('firmware.result.updatedMessage')}
        >
          <VersionCard title={t('firmware.result.confirmedVersion')} version={result.version} />
        </EmptyState>
      );
    case 'unchanged':
      return (
        <EmptyState
          icon="alert-circle-outline"
          color="danger"
          title={title}
          message={describeError(result.error)}
        >
          <VersionCard title={t('firmware.result.previousKept')} version={result.version} />
        </EmptyState>
      );
    case 'unconfirmed':
      return (
        <EmptyState
          icon="help"
          color="warning"
          title={title}
          message={t('firmware.result.unconfirmedMessage')}
        />
      );
  }
}

function VersionCard({ title, version }: { readonly title: string; readonly version: string }) {
  return (
    <Card accessible style={styles.versionCard}>
      <Text color="textSecondary" align="center">
        {title}
      </Text>
      <Text variant="value" align="center">
        {version}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  versionCard: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.lg },
});
