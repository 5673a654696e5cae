import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RangeBar } from '../../components/live/RangeBar';
import { GroupRows, type GroupEditorProps } from '../../components/settings/SettingGroups';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { SwitchRow } from '../../components/SwitchRow';
import { isApiVersionAtLeast } from '../../domain/apiVersion';
import { convertPulseToStep } from '../../domain/radio/channelRange';
import { AUTOMATIC_THROTTLE_END, getThrottleRange } from '../../domain/radio/throttleRange';
import { THROTTLE_CHANNEL } from '../../domain/settings/identifiers/channels';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useChannelPulse } from '../../state/controller/useLiveData';
import { useOpenModel } from '../../state/useWorkspace';

export function ThrottleRangeEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const { editValues, isLocked } = useSettingsEditor();
  const throttleRange = useEditedValues(getThrottleRange);
  if (!throttleRange) return <GroupRows group={group} />;
  const { minUs, maxUs, isAutomatic } = throttleRange;

  function setAutomatic(isOn: boolean) {
    editValues({
      rc_min_throttle: isOn ? AUTOMATIC_THROTTLE_END : minUs,
      rc_max_throttle: isOn ? AUTOMATIC_THROTTLE_END : maxUs,
    });
  }

  return (
    <>
      <ThrottleBar minUs={minUs} maxUs={maxUs} />
      {isApiVersionAtLeast(apiVersion, '12.9') && (
        <SwitchRow
          title={t('receiver.throttle.automatic')}
          subtitle={t('receiver.throttle.ends', { minUs, maxUs })}
          isOn={isAutomatic}
          isDisabled={isLocked}
          onChange={setAutomatic}
        />
      )}
      {!isAutomatic && <GroupRows group={group} />}
    </>
  );
}

function ThrottleBar({ minUs, maxUs }: { readonly minUs: number; readonly maxUs: number }) {
  const { t } = useTranslation();
  const range = { start: convertPulseToStep(minUs), end: convertPulseToStep(maxUs) };
  return (
    <Card>
      <RangeBar
        isLabelShown
        label={t('receiver.throttle.check')}
        bands={[{ ...range, label: t('receiver.throttle.band') }]}
        pulseUs={useChannelPulse(THROTTLE_CHANNEL)}
      />
    </Card>
  );
}
