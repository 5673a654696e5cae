import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checklist } from '../../components/Checklist';
import { getStepStatus } from '../../components/checklistStatus';
import { Helicopter } from '../../components/illustrations/Helicopter';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { describeError } from '../../i18n/describeError';
import type { ConnectStep } from '../../link/fcLink';
import { isLinkError } from '../../link/linkError';
import type { ScreenProps } from '../../navigation/routes';
import { RecoveryOptions } from './RecoveryOptions';
import { useConnectAttempt } from './useConnectAttempt';

const STEPS: readonly ConnectStep[] = ['bluetooth', 'device', 'controller'];

export function ConnectScreen({ navigation, route }: ScreenProps<'Connect'>) {
  const { t } = useTranslation();
  const { target, deviceName } = route.params;
  const {
    step: currentStep,
    failure,
    startAttempt,
  } = useConnectAttempt(target, () =>
    navigation.reset({ index: 1, routes: [{ name: 'Front' }, { name: 'Model' }] }),
  );
  const hasFailed = failure !== null;
  const isBoardReachable = isLinkError(
    failure?.error,
    'controllerSilent',
    'firmwareTooOld',
    'notRotorflight',
  );

  return (
    <Screen
      title={t('connect.title')}
      backLabel={target.kind === 'demo' ? t('demo.title') : t('connect.backLabel')}
      // A connection that completes under Search would replace it.
      hasSearch={hasFailed}
      toolbar={
        <Toolbar>
          <Button
            isFlexible
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
          />
          {hasFailed && (
            <Button
              isFlexible
              icon="refresh"
              label={t('common.retry')}
              onPress={() => startAttempt({ target })}
            />
          )}
        </Toolbar>
      }
    >
      <Helicopter isActive={!hasFailed} />
      <Stack gap="xs">
        <Text variant="title" align="center">
          {deviceName}
        </Text>
        <Text aria-live="polite" color="textSecondary" align="center">
          {hasFailed ? t('connect.failed') : t('connect.connecting')}
        </Text>
      </Stack>
      {failure && <FailureBanner error={failure.error} />}
      <Checklist
        items={STEPS.map((step, index) => ({
          label: t(`connect.steps.${step}`),
          status: getStepStatus(index, STEPS.indexOf(currentStep), hasFailed),
        }))}
      />
      {isBoardReachable && target.kind === 'device' && (
        <RecoveryOptions
          canWake={isLinkError(failure.error, 'controllerSilent')}
          onWake={() => startAttempt({ target, shouldWake: true })}
          onConnectBoard={() => startAttempt({ target: { ...target, kind: 'board' } })}
        />
      )}
    </Screen>
  );
}

function FailureBanner({ error }: { readonly error: unknown }) {
  const { t } = useTranslation();
  if (isLinkError(error, 'firmwareTooOld')) {
    return (
      <Banner tone="danger" title={describeError(error)} message={t('connect.updateRotorflight')} />
    );
  }
  const message = isLinkError(error, 'armed') ? t('connect.armed') : describeError(error);
  return <Banner tone="danger" message={message} />;
}
