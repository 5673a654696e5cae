import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { OpenModel } from '../../state/openModel';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Section } from '../Section';
import { ChangeList } from '../settings/ChangeList';
import { Sheet } from '../Sheet';

interface InterruptedSaveBannerProps {
  readonly openModel: OpenModel;
  readonly style: StyleProp<ViewStyle>;
}

/** Says which changes of an interrupted save reached the controller. */
export function InterruptedSaveBanner({ openModel, style }: InterruptedSaveBannerProps) {
  const { t } = useTranslation();
  const interruptedSave = useStore(openModel.store, (state) => state.interruptedSave);
  const hasUnstoredWrites = useStore(openModel.store, (state) =>
    state.safetyWarnings.includes('unstoredWrites'),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!interruptedSave) return null;

  const { activeChanges, inactiveChanges, unknownChanges, isStored, values } = interruptedSave;
  const title = t('session.interruptedSave.title');
  const message = t('session.interruptedSave.message', {
    activeCount: activeChanges.length,
    count: activeChanges.length + inactiveChanges.length + unknownChanges.length,
  });
  const groups = [
    { id: isStored ? 'stored' : 'active', changes: activeChanges },
    { id: 'inactive', changes: inactiveChanges },
    { id: 'unknown', changes: unknownChanges },
  ] as const;

  function dismissBanner() {
    setIsSheetVisible(false);
    openModel.store.setState({ interruptedSave: null });
  }

  return (
    <>
      <Banner
        tone={hasUnstoredWrites ? 'danger' : 'warning'}
        title={title}
        message={hasUnstoredWrites ? t('safetyWarnings.unstoredWrites.advice') : message}
        action={{
          label: t('session.interruptedSave.details'),
          onPress: () => setIsSheetVisible(true),
        }}
        style={style}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        subtitle={message}
        footer={<Button isFlexible label={t('controls.dismiss')} onPress={dismissBanner} />}
        onClose={() => setIsSheetVisible(false)}
      >
        {groups
          .filter(({ changes }) => changes.length > 0)
          .map(({ id, changes }) => (
            <Section key={id} title={t(`session.interruptedSave.${id}`)}>
              <ChangeList
                changes={changes}
                apiVersion={openModel.model.apiVersion}
                values={values}
              />
            </Section>
          ))}
      </Sheet>
    </>
  );
}
