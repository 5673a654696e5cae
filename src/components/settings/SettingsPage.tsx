import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { SettingKey } from '../../domain/settings/settingValues';
import { getPageTitle } from '../../i18n/settingText';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { spacing } from '../../theme/tokens';
import { Chip } from '../Chip';
import { ListRow } from '../ListRow';
import { ModelScreen } from '../ModelScreen';
import { BankSelector } from './BankSelector';
import { MissingValues, PageNotices } from './PageNotices';
import { RestartBanner } from './RestartBanner';
import { PrepareToolbar, ReviewToolbar } from './ReviewToolbar';
import { SaveToolbar } from './SaveToolbar';
import { SettingGroups } from './SettingGroups';
import { SettingsPageContext, UnconfirmedValuesContext } from './settingsPageContext';
import { usePageValues, type PageValuesOptions } from './usePageValues';

/** Leaves the group's heading, or part of the previous row, visible above the target. */
const SCROLL_MARGIN = 2 * spacing.xl;

interface SettingsPageProps extends PageValuesOptions {
  /** The setting to scroll to and highlight. */
  readonly settingKey?: SettingKey;
  /** Replaces the page's own title. */
  readonly title?: string;
  /** The name of the parent screen, if that is not Model home. */
  readonly backLabel?: string;
  /** Rendered once the page has values. The default is every group with plain rows. */
  readonly children?: ReactNode;
}

/** The template of every settings page: bank selector, reading, groups, Discard and Save. */
export function SettingsPage({
  settingKey,
  title,
  backLabel,
  children = <SettingGroups />,
  ...options
}: SettingsPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { model, isPreparing } = useOpenModel();
  const writeLock = useWriteLock();
  const page = usePageValues(options);
  const { bank, bankKind, bankSelection, groups, refresh } = page;
  const { activeBank, isFollowBlocked, selectBank } = bankSelection;
  const { scrollRef, contentRef, scrollToView } = useScrollToView();
  const isReview = writeLock === 'review';
  const isUnconfirmed = !isReview && refresh.status !== 'confirmed';
  const pageState = useMemo(
    () => ({ bank, hasBanks: bankKind !== null, groups, targetKey: settingKey, scrollToView }),
    [bank, bankKind, groups, settingKey, scrollToView],
  );

  const bankControls = bankKind && (
    <>
      <BankSelector
        bankCount={model.bankCounts[bankKind]}
        selectedBank={bank}
        activeBank={activeBank}
        editedBanks={page.editedBanks}
        isDisabled={writeLock === 'armed'}
        onChange={selectBank}
      />
      {isFollowBlocked && activeBank !== null && (
        <Chip
          icon="access-point"
          color="warning"
          label={t('settingsPage.bank.followBlocked', { number: activeBank + 1 })}
        />
      )}
    </>
  );

  function renderToolbar() {
    if (isPreparing) return <PrepareToolbar settingKeys={page.editKeys} />;
    if (isReview) return page.hasValues && <ReviewToolbar addresses={page.addresses} />;
    return (
      <>
        <RestartBanner />
        <SaveToolbar settingKeys={page.editKeys} refreshStatus={refresh.status} />
      </>
    );
  }

  return (
    <ModelScreen
      title={title ?? getPageTitle(options.pageId)}
      backLabel={backLabel ?? t('controls.home')}
      scrollRef={scrollRef}
      pinned={bankControls}
      toolbar={renderToolbar()}
    >
      {page.hasValues ? (
        <View ref={contentRef} style={styles.content}>
          <PageNotices refresh={refresh} />
          <SettingsPageContext value={pageState}>
            <UnconfirmedValuesContext value={isUnconfirmed}>{children}</UnconfirmedValuesContext>
          </SettingsPageContext>
          {bankKind && !isReview && (
            <ListRow
              icon="content-copy"
              title={t('settingsPage.copyBank')}
              onPress={() => navigation.navigate('CopyBank', { pageId: options.pageId, bank })}
            />
          )}
        </View>
      ) : (
        <MissingValues refresh={refresh} />
      )}
    </ModelScreen>
  );
}

/** Scrolls only once, so that a row that mounts again after a bank change does not move the page. */
function useScrollToView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const hasScrolled = useRef(false);

  const scrollToView = useCallback((view: View) => {
    if (hasScrolled.current || !contentRef.current) return;
    hasScrolled.current = true;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) });
    });
  }, []);

  return { scrollRef, contentRef, scrollToView };
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
