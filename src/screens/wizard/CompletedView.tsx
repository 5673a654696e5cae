import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FindingList } from '../../components/FindingList';
import { Helicopter } from '../../components/illustrations/Helicopter';
import { ModelScreen } from '../../components/ModelScreen';
import { PointList } from '../../components/PointList';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { isStop } from '../../domain/setupCheck/checkSetup';
import { useSetupReport } from '../../state/controller/setupCheck';
import { ResetDialog } from './ResetDialog';
import { useWizard } from './useWizard';

const HELICOPTER_HEIGHT = 130;

/** Follows the setup check, so it stops saying "Ready to fly" if a later change breaks the setup. */
export function CompletedView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDisabled } = useWizard();
  const [isResetting, setIsResetting] = useState(false);
  const { findings } = useSetupReport();
  const isReady = !findings.some(isStop);

  const toolbar = (
    <Toolbar>
      <Button
        isFlexible
        variant="secondary"
        label={t('wizard.reset.open')}
        isDisabled={isDisabled}
        onPress={() => setIsResetting(true)}
      />
      <Button isFlexible label={t('wizard.complete.done')} onPress={() => navigation.goBack()} />
    </Toolbar>
  );

  return (
    <ModelScreen title={t('wizard.title')} toolbar={toolbar}>
      <Card>
        <Helicopter height={HELICOPTER_HEIGHT} isActive={isReady} />
        <Text role="heading" variant="title" align="center">
          {t(`wizard.complete.${isReady ? 'title' : 'changedTitle'}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`wizard.complete.${isReady ? 'message' : 'changedMessage'}`)}
        </Text>
      </Card>
      {findings.length > 0 && (
        <Section title={t('wizard.complete.warnings')}>
          <FindingList findings={findings} />
        </Section>
      )}
      {isReady && (
        <Section title={t('wizard.complete.firstFlight')}>
          <Card>
            <PointList
              isNumbered
              points={Object.values(t('wizard.complete.tips', { returnObjects: true }))}
            />
          </Card>
        </Section>
      )}
      <ResetDialog isVisible={isResetting} onClose={() => setIsResetting(false)} />
    </ModelScreen>
  );
}
