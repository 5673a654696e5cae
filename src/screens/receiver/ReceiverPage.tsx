import { useLivePolling } from '../../components/live/useLivePolling';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { PORT_RULE_ADDRESSES } from '../../domain/radio/portEdits';
import type { SettingsPageParameters } from '../../navigation/routes';
import { radioInputSource } from '../../state/controller/liveData';
import { ChannelMapEditor } from './ChannelMapEditor';
import { FailsafeEditor } from './FailsafeEditor';
import { ThrottleRangeEditor } from './ThrottleRangeEditor';

const EDITORS = {
  channelMap: ChannelMapEditor,
  throttleRange: ThrottleRangeEditor,
  channelFailsafe: FailsafeEditor,
};

export function ReceiverPage(parameters: SettingsPageParameters) {
  useLivePolling(radioInputSource);
  return (
    <SettingsPage {...parameters} extraAddresses={PORT_RULE_ADDRESSES}>
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
