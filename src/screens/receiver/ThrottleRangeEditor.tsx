import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RangeBar } from '../../components/live/RangeBar';
import { GroupRows, type GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Switch } from '../../components/Switch';
import { isApiVersionAtLeast } from '../../domain/apiVersion';
import { convertPulseToStep } from '../../domain/radio/channelRange';
import { AUTOMATIC_THROTTLE_END, getThrottleRange } from '../../domain/radio/throttleRange';
import { THROTTLE_CHANNEL } from '../../domain/settings/identifiers/channels';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useChannelPulse } from '../../state/controller/useLiveData';
import { useOpenModel } from '../../state/useWorkspace';

export function ThrottleRangeEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const { editValues, isLocked } = useSettingsEditor();
  const throttleRange = useEditedValues(getThrottleRange);
  const savedRange = getThrottleRange(useSavedValues());
  if (!throttleRange) return <GroupRows group={group} />;
  const { minUs, maxUs, isAutomatic } = throttleRange;

  const text = t('receiver.throttle.automatic', { returnObjects: true });

  function setAutomatic(isOn: boolean) {
    const manualRange = savedRange?.isAutomatic === false ? savedRange : { minUs, maxUs };
    editValues({
      rc_min_throttle: isOn ? AUTOMATIC_THROTTLE_END : manualRange.minUs,
      rc_max_throttle: isOn ? AUTOMATIC_THROTTLE_END : manualRange.maxUs,
    });
  }

  return (
    <>
      <Card>
        {isApiVersionAtLeast(apiVersion, '12.9') && (
          <SettingHeading
            {...text}
            isModified={isAutomatic !== savedRange?.isAutomatic}
            accessory={
              <Switch
                label={text.label}
                isOn={isAutomatic}
                isDisabled={isLocked}
                onChange={setAutomatic}
              />
            }
          />
        )}
        <ThrottleBar minUs={minUs} maxUs={maxUs} />
      </Card>
      {!isAutomatic && <GroupRows group={group} />}
    </>
  );
}

function ThrottleBar({ minUs, maxUs }: { readonly minUs: number; readonly maxUs: number }) {
  const { t } = useTranslation();
  const range = { start: convertPulseToStep(minUs), end: convertPulseToStep(maxUs) };
  return (
    <RangeBar
      isLabelShown
      label={t('receiver.throttle.check')}
      bands={[{ ...range, label: t('receiver.throttle.band', { minUs, maxUs }) }]}
      pulseUs={useChannelPulse(THROTTLE_CHANNEL)}
    />
  );
}
