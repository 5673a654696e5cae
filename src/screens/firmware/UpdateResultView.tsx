import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ModelScreen } from '../../components/ModelScreen';
import { EmptyState } from '../../components/StateViews';
import { Toolbar } from '../../components/Toolbar';
import type { UpdateResult } from '../../domain/firmware/updateProgress';
import { describeError } from '../../i18n/describeError';
import type { FirmwareUpdate } from '../../state/firmwareUpdate';

interface UpdateResultViewProps {
  readonly update: FirmwareUpdate;
  readonly result: UpdateResult;
}

export function UpdateResultView({ update, result }: UpdateResultViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function dismissResult() {
    update.dismissResult();
    if (result.outcome === 'updated') navigation.goBack();
  }

  return (
    <ModelScreen
      title={t('firmware.title')}
      toolbar={
        <Toolbar>
          <Button isFlexible label={t(`firmware.result.actions.${result.outcome}`)} onPress={dismissResult} />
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
    case 'updated': {
      const message = t('firmware.result.updatedMessage', { version: result.version });
      return <EmptyState icon="check" color="success" title={title} message={message} />;
    }
    case 'unconfirmed': {
      const message = t('firmware.result.unconfirmedMessage');
      return <EmptyState icon="help" color="warning" title={title} message={message} />;
    }
    case 'unchanged':
      return (
        <>
          <EmptyState icon="alert-circle-outline" color="danger" title={title} message={describeError(result.error)} />
          <ListRow
            icon="shield-check"
            iconColor="success"
            title={t('firmware.result.previousKept')}
            subtitle={result.version}
          />
        </>
      );
  }
}
