import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ArmingBlockers } from '../../components/live/ArmingBlockers';
import { Section } from '../../components/Section';
import { hasArmSwitch, modeTable } from '../../domain/radio/modeRanges';
import type { ArmingDisableFlag } from '../../domain/settings/identifiers/armingDisableFlags';
import type { PageId } from '../../domain/settings/settingDef';
import { useSavedValues } from '../../state/edits/edits';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useWriteLock } from '../../state/useWorkspace';
import { useArmingFlags } from './useArmingFlags';

/** The page that holds the remedy of a flag. */
const REMEDY_PAGES: Partial<Record<ArmingDisableFlag, PageId>> = {
  RX_FAILSAFE: 'receiver',
  THROTTLE: 'receiver',
  BOXFAILSAFE: 'switches',
  NOPREARM: 'switches',
  GPS: 'switches',
  RESC: 'switches',
  GOVERNOR: 'governor',
  RPM_SIGNAL: 'motor',
  DSHOT_BITBANG: 'motor',
  MOTOR_PROTOCOL: 'motor',
  RPMFILTER: 'filters',
  ANGLE: 'orientation',
  ACC_CALIBRATION: 'orientation',
};

/** One key reads the whole table of switches. */
const MODE_ADDRESSES = [{ key: modeTable.getKey(0, 'mode_id'), bank: null }];

/** The controller has no flag for this. */
function useIsArmSwitchMissing(): boolean {
  const { status } = useValuesRefresh(MODE_ADDRESSES);
  const values = useSavedValues();
  return status === 'confirmed' && !hasArmSwitch(values);
}

export function ArmingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isArmed = useWriteLock() === 'armed';
  const flags = useArmingFlags();
  const isArmSwitchMissing = useIsArmSwitchMissing();

  function getAction(flag: ArmingDisableFlag) {
    const pageId = REMEDY_PAGES[flag];
    return pageId && (() => navigation.navigate('SettingsPage', { pageId }));
  }

  if (isArmed || flags === null) {
    return (
      <Section title={t('liveStatus.arming')}>
        <ListRow
          icon={isArmed ? 'alert' : 'help-circle-outline'}
          iconColor={isArmed ? 'danger' : 'textSecondary'}
          title={t(isArmed ? 'liveStatus.armed' : 'liveStatus.armingUnknown')}
        />
      </Section>
    );
  }
  return (
    <Section title={t('liveStatus.arming')}>
      {isArmSwitchMissing && (
        <ListRow
          icon="alert-outline"
          iconColor="warning"
          title={t('switches.noArm.title')}
          subtitle={t('switches.noArm.message')}
          onPress={() => navigation.navigate('SettingsPage', { pageId: 'switches' })}
        />
      )}
      {(flags.length > 0 || !isArmSwitchMissing) && (
        <ArmingBlockers flags={flags} getAction={getAction} />
      )}
    </Section>
  );
}
