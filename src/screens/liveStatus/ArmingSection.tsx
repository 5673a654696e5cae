import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ArmingBlockers } from '../../components/live/ArmingBlockers';
import { Section } from '../../components/Section';
import {
  listArmingDisableFlags,
  type ArmingDisableFlag,
} from '../../domain/settings/identifiers/armingDisableFlags';
import type { PageId } from '../../domain/settings/settingDef';
import { liveStatusSource } from '../../state/liveData';
import { useLiveSelection } from '../../state/useLiveData';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';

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

export function ArmingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiVersion } = useOpenModel().model;
  const isArmed = useWriteLock() === 'armed';
  const flagMask = useLiveSelection(
    liveStatusSource,
    ({ value }) => value?.status.armingDisableFlags ?? null,
  );

  function getAction(flag: ArmingDisableFlag) {
    const pageId = REMEDY_PAGES[flag];
    return pageId && (() => navigation.navigate('SettingsPage', { pageId }));
  }

  return (
    <Section title={t('liveStatus.arming')}>
      {flagMask === null || isArmed ? (
        <ListRow
          icon={isArmed ? 'alert' : 'help-circle-outline'}
          iconColor={isArmed ? 'danger' : 'textSecondary'}
          title={t(isArmed ? 'liveStatus.armed' : 'liveStatus.armingUnknown')}
        />
      ) : (
        <ArmingBlockers
          flags={listArmingDisableFlags(flagMask, apiVersion)}
          getAction={getAction}
        />
      )}
    </Section>
  );
}
