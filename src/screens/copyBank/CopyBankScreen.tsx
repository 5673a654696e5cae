import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { BankSelector } from '../../components/settings/BankSelector';
import { ChangeList } from '../../components/settings/ChangeList';
import { MissingValues } from '../../components/settings/PageNotices';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Toolbar } from '../../components/Toolbar';
import { getPageTitle } from '../../i18n/settingText';
import type { ScreenProps } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { useActiveBank, useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { useBankCopy, type BankCopy } from './useBankCopy';

export function CopyBankScreen({ navigation, route }: ScreenProps<'CopyBank'>) {
  const { t } = useTranslation();
  const copy = useBankCopy(route.params);
  const { saveWithPrompts, isSaving, progress } = useSaveFlow();
  const isLocked = useWriteLock() !== null;
  const { changes, targetBank } = copy;

  async function copyChanges() {
    const successMessage = t('copyBank.copied', { target: (targetBank ?? 0) + 1 });
    const result = await saveWithPrompts({ changes, source: 'copyBank' }, successMessage);
    if (result && isFullyVerified(result) && navigation.isFocused()) navigation.goBack();
  }

  const toolbar = (
    <Toolbar
      status={
        changes.length > 0 ? t('copyBank.differenceCount', { count: changes.length }) : undefined
      }
    >
      <Button
        isFlexible={changes.length === 0}
        label={t('copyBank.copy')}
        trailingIcon={isLocked ? 'lock' : 'content-copy'}
        isBusy={progress !== null}
        isDisabled={isLocked || changes.length === 0}
        onPress={() => void copyChanges()}
      />
    </Toolbar>
  );

  return (
    <ModelScreen
      title={t('copyBank.title')}
      backLabel={getPageTitle(route.params.pageId)}
      toolbar={toolbar}
    >
      <CopyChoices copy={copy} isDisabled={isLocked || isSaving} />
      <CopyPreview copy={copy} />
    </ModelScreen>
  );
}

interface CopyChoicesProps {
  readonly copy: BankCopy;
  readonly isDisabled: boolean;
}

function CopyChoices({ copy, isDisabled }: CopyChoicesProps) {
  const { t } = useTranslation();
  const bankCount = useOpenModel().model.bankCounts[copy.bankKind];
  const selectorProps = { bankCount, activeBank: useActiveBank(copy.bankKind), isDisabled };

  return (
    <>
      <Section title={t('copyBank.from')}>
        <BankSelector
          {...selectorProps}
          label={t('copyBank.sourceLabel')}
          selectedBank={copy.sourceBank}
          onChange={copy.setSourceBank}
        />
      </Section>
      <Section title={t('copyBank.to')}>
        <BankSelector
          {...selectorProps}
          label={t('copyBank.targetLabel')}
          selectedBank={copy.targetBank}
          onChange={copy.setTargetBank}
        />
      </Section>
      {copy.pageIds.length > 1 && (
        <Section title={t('copyBank.include')}>
          {copy.pageIds.map((pageId) => (
            <CheckboxRow
              key={pageId}
              title={getPageTitle(pageId)}
              isChecked={copy.includedPageIds.includes(pageId)}
              isDisabled={isDisabled}
              onChange={() => copy.togglePage(pageId)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function CopyPreview({ copy }: { readonly copy: BankCopy }) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const { sourceBank, targetBank, refresh, changes } = copy;
  const hasSourceEdits = usePageEdits(copy.includedKeys, (edits) =>
    edits.some(({ bank }) => bank === sourceBank),
  );

  if (targetBank === null || targetBank === sourceBank) {
    return (
      <Banner
        icon="content-copy"
        title={t('copyBank.chooseTarget')}
        message={t('copyBank.chooseTargetMessage')}
      />
    );
  }
  if (refresh.status !== 'confirmed') return <MissingValues refresh={refresh} />;

  const bankNumbers = { source: sourceBank + 1, target: targetBank + 1 };
  return (
    <>
      {hasSourceEdits && <Banner message={t('copyBank.unsavedEdits', bankNumbers)} />}
      {changes.length === 0 ? (
        <Banner
          icon="equal"
          tone="success"
          title={t('copyBank.noDifferences')}
          message={t('copyBank.noDifferencesMessage', bankNumbers)}
        />
      ) : (
        <Section title={t('copyBank.preview', bankNumbers)}>
          <ChangeList isBankHidden changes={changes} apiVersion={apiVersion} values={values} />
        </Section>
      )}
    </>
  );
}
