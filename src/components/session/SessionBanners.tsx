import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../../i18n/describeError';
import { formatMoment } from '../../i18n/formatMoment';
import type { OpenModel } from '../../state/openModel';
import type { Session } from '../../state/session/session';
import { useWorkspace } from '../../state/useWorkspace';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Banner, type BannerProps } from '../Banner';
import { ArchivedEditsBanner } from './ArchivedEditsBanner';
import { InterruptedSaveBanner } from './InterruptedSaveBanner';
import { SafetyBanners } from './SafetyBanners';

const MAX_HEIGHT_FRACTION = 0.36;

/** The banners of every model page. They scroll rather than push the page off the screen. */
export function SessionBanners() {
  const { session, openModel } = useWorkspace();
  const { colors } = useTheme();
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;
  const [isOverflowing, setIsOverflowing] = useState(false);
  const edgeStyle = [styles.edge, { borderBottomColor: colors.outline }];

  return (
    <ScrollView
      style={[styles.container, { maxHeight }, isOverflowing && edgeStyle]}
      contentContainerStyle={styles.content}
      onContentSizeChange={(_width, height) => setIsOverflowing(height > maxHeight)}
    >
      {session && <ConnectionBanner session={session} />}
      {!session && openModel && !openModel.isPreparing && <ReviewBanner openModel={openModel} />}
      {openModel?.isPreparing && <PreparingBanner openModel={openModel} />}
      {openModel && <SafetyBanners openModel={openModel} bannerStyle={styles.banner} />}
      {openModel && <InterruptedSaveBanner openModel={openModel} style={styles.banner} />}
      {openModel && <ArchivedEditsBanner openModel={openModel} style={styles.banner} />}
    </ScrollView>
  );
}

function useConnectionBanner(session: Session): BannerProps | null {
  const { t } = useTranslation();
  const { armedState, connectionState, connectionError, device, isUpdatingFirmware } = useStore(
    session.store,
  );
  const retryAction = { label: t('common.retry'), onPress: () => session.reconnect() };

  if (armedState === 'armed') {
    return {
      tone: 'danger',
      icon: 'lock',
      title: t('common.armedLock'),
      message: connectionState === 'connected' ? undefined : t('session.armedOffline'),
      action: connectionState === 'disconnected' ? retryAction : undefined,
    };
  }
  if (isUpdatingFirmware) return null;
  if (connectionState === 'reconnecting') {
    return {
      tone: 'warning',
      isBusy: true,
      title: t('session.reconnecting'),
      // The drop can arrive before the armed status.
      message: t(device.transmitter === 'off' ? 'session.editsKept' : 'session.mayBeArmed'),
    };
  }
  if (connectionState === 'disconnected') {
    return {
      tone: 'warning',
      icon: 'bluetooth-off',
      title: t('session.states.disconnected'),
      message: connectionError ? describeError(connectionError) : t('session.editsKept'),
      action: retryAction,
    };
  }
  if (armedState === 'unknown') return { isBusy: true, title: t('session.checkingArmed') };
  return null;
}

function ConnectionBanner({ session }: { readonly session: Session }) {
  const banner = useConnectionBanner(session);
  return banner && <Banner {...banner} style={styles.banner} />;
}

function ReviewBanner({ openModel }: { readonly openModel: OpenModel }) {
  const { t } = useTranslation();
  const readTimeMs = useStore(openModel.valuesStore, ({ readTimesMs }) =>
    Math.max(0, ...Object.values(readTimesMs)),
  );
  const moment = formatMoment(readTimeMs, openModel.clock.getTimeMs());
  return (
    <Banner
      icon="eye-outline"
      title={t('session.review')}
      message={readTimeMs > 0 ? t('session.reviewReadAt', { moment }) : t('session.reviewUnread')}
      style={styles.banner}
    />
  );
}

function PreparingBanner({ openModel }: { readonly openModel: OpenModel }) {
  const { t } = useTranslation();
  const isStored = useStore(openModel.preparedStore, ({ storageError }) => storageError === null);
  return (
    <Banner
      tone={isStored ? 'info' : 'danger'}
      icon="playlist-edit"
      title={isStored ? t('prepare.preparing') : t('prepare.storageFailed')}
      message={isStored ? t('prepare.preparingMessage') : t('prepare.storageFailedMessage')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0 },
  edge: { marginBottom: spacing.sm, borderBottomWidth: 1 },
  content: { paddingHorizontal: spacing.lg },
  banner: { marginBottom: spacing.md },
});
