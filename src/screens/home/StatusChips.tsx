import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { ROLE_ICONS } from '../../components/roleIcons';
import { Row } from '../../components/Stack';
import type { BankPair } from '../../domain/settings/settingValues';
import { useSessionState, useWorkspace } from '../../state/useWorkspace';
import type { ColorName } from '../../theme/colors';
import { useIsCompact } from '../../theme/useIsCompact';

const ARMED_STATE_CHIPS = {
  armed: { icon: 'alert', color: 'danger' },
  disarmed: { icon: 'shield-check', color: 'success' },
  unknown: { icon: 'shield-alert-outline', color: 'warning' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export function StatusChips() {
  const { t } = useTranslation();
  const { session, openModel } = useWorkspace();
  const state = useSessionState((sessionState) => sessionState);
  // Four chips fit one line of a narrow phone only in their short form.
  const isShort = useIsCompact() && session?.isDemo;
  const firmwareTextKey = isShort ? 'home.shortFirmware' : 'session.firmware';

  function formatBanks({ pid, rate }: BankPair): string {
    if (pid === rate) return t('home.bank', { bank: pid + 1 });
    return t('home.splitBanks', { pid: pid + 1, rate: rate + 1 });
  }

  return (
    <Row isWrapping gap="xs">
      {state && openModel && (
        <Chip
          label={t(`home.armedStates.${state.armedState}`)}
          {...ARMED_STATE_CHIPS[state.armedState]}
        />
      )}
      {state?.activeBanks && (
        <Chip icon={isShort ? undefined : 'access-point'} label={formatBanks(state.activeBanks)} />
      )}
      {openModel && (
        <Chip label={t(firmwareTextKey, { version: openModel.model.firmwareVersion })} />
      )}
      {state && !openModel && (
        <Chip
          icon={ROLE_ICONS[state.device.role]}
          label={t(`session.roles.${state.device.role}`)}
        />
      )}
      {session?.isDemo && <Chip isFilled color="accent" label={t('home.demoBadge')} />}
    </Row>
  );
}
