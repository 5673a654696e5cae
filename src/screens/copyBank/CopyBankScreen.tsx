import { xor } from 'es-toolkit';
import { useState } from 'react';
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
import { EmptyState } from '../../components/StateViews';
import { Toolbar } from '../../components/Toolbar';
import { listBankDefs, listPageIds, planBankCopy } from '../../domain/settings/copyBank';
import type { PageId } from '../../domain/settings/settingDef';
import { getPageTitle } from '../../i18n/settingText';
import type { ScreenProps } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useActiveBank, useOpenModel, useWriteLock } from '../../state/useWorkspace';

/** Holds the pilot's choices, reads both banks and plans the copy. */
function useBankCopy({ pageId, bank }: ScreenProps<'CopyBank'>['route']['params']) {
  const { model } = useOpenModel();
  const values = useSavedValues();
  const [sourceBank, setSourceBank] = useState(bank);
  const [targetBank, setTargetBank] = useState<number | null>(null);
  const [includedPageIds, setIncludedPageIds] = useState([pageId]);

  const defs = listBankDefs(model.apiVersion, pageId);
  const includedDefs = defs.filter((def) => includedPageIds.includes(def.page));
  const banks = targetBank === null ? [] : [sourceBank, targetBank];
  const refresh = useValuesRefresh(
    banks.flatMap((readBank) => defs.map(({ key }) => ({ key, bank: readBank }))),
  );
  const isReady = targetBank !== null && refresh.status === 'confirmed';

  return {
    bankKind: defs[0]?.bankKind ?? 'pid',
    pageIds: listPageIds(defs),
    includedPageIds,
    includedKeys: includedDefs.map(({ key }) => key),
    sourceBank,
    targetBank,
    refresh,
    changes: isReady ? planBankCopy(values, includedDefs, { sourceBank, targetBank }) : [],
    setSourceBank,
    setTargetBank,
    togglePage: (toggledPageId: PageId) =>
      setIncludedPageIds(xor(includedPageIds, [toggledPageId])),
  };
}

type BankCopy = ReturnType<typeof useBankCopy>;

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
      status={changes.length > 0 ? t('copyBank.differenceCount', { count: changes.length }) : ''}
    >
      <Button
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

function CopyChoices({
  copy,
  isDisabled,
}: {
  readonly copy: BankCopy;
  readonly isDisabled: boolean;
}) {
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
      <EmptyState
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
        <EmptyState
          icon="equal"
          color="success"
          title={t('copyBank.noDifferences')}
          message={t('copyBank.noDifferencesMessage', bankNumbers)}
        />
      ) : (
        <Section title={t('copyBank.preview', bankNumbers)}>
          <ChangeList changes={changes} apiVersion={apiVersion} values={values} />
        </Section>
      )}
    </>
  );
}
