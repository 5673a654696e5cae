import { partition, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChannelBar } from '../../components/live/ChannelBar';
import { SelectField } from '../../components/settings/SelectField';
import { SettingAnchor } from '../../components/settings/SettingAnchor';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { useSetting } from '../../components/settings/useSetting';
import { Text } from '../../components/Text';
import {
  CONTROL_CHANNEL_COUNT,
  RX_CHANNEL_COUNT,
  THROTTLE_CHANNEL,
} from '../../domain/settings/identifiers/channels';
import { getOptionName } from '../../domain/settings/valueConversion';
import { getChannelName } from '../../i18n/rowNames';
import { radioInputSource } from '../../state/controller/liveData';
import { useLiveSelection } from '../../state/controller/useLiveData';
import { ChannelRow } from './ChannelRow';

const getModeKey = (channel: number) => `rxfail.${channel}.mode`;
const getValueKey = (channel: number) => `rxfail.${channel}.value`;

/** `optionName` is the CLI's letter for the mode. */
function getMode(optionName: string | undefined) {
  if (optionName === 'h') return 'hold';
  return optionName === 's' ? 'set' : 'automatic';
}

export function FailsafeEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const [controlChannels, auxChannels] = partition(
    range(RX_CHANNEL_COUNT).filter((channel) =>
      group.rows.some(({ key }) => key === getModeKey(channel)),
    ),
    (channel) => channel < CONTROL_CHANNEL_COUNT,
  );
  const hasAuxTarget = auxChannels.some((channel) => targetKey?.startsWith(`rxfail.${channel}.`));
  const renderChannel = (channel: number) => <ChannelFailsafe key={channel} channel={channel} />;

  return (
    <>
      <Card>
        <Text variant="caption" color="textSecondary">
          {t('receiver.failsafe.description')}
        </Text>
        {controlChannels.map(renderChannel)}
      </Card>
      {auxChannels.length > 0 && (
        <Accordion
          variant="card"
          title={t('receiver.failsafe.aux')}
          isInitiallyExpanded={hasAuxTarget}
        >
          {auxChannels.map(renderChannel)}
        </Accordion>
      )}
    </>
  );
}

function ChannelFailsafe({ channel }: { readonly channel: number }) {
  const { t } = useTranslation();
  const setting = useSetting(getModeKey(channel));
  if (!setting) return null;
  const { def, text } = setting;
  const mode = getMode(getOptionName(def, setting.value));
  const options = def.options.map(({ value, name }) => ({
    value,
    label: t(`receiver.failsafe.modes.${getMode(name)}.label`),
    description: t(`receiver.failsafe.modes.${getMode(name)}.description`),
  }));

  return (
    <SettingAnchor settingKeys={[getModeKey(channel), getValueKey(channel)]}>
      <ChannelRow
        isModified={setting.edit !== undefined}
        bar={<OutputBar channel={channel} />}
        field={
          <SelectField
            isLabelHidden
            label={text.label}
            description={text.term}
            options={options}
            value={Number(setting.value)}
            placeholder={setting.valueText}
            isDisabled={setting.isLocked}
            onChange={setting.setValue}
          />
        }
      />
      {mode === 'set' && <SettingRow settingKey={getValueKey(channel)} />}
      {channel === THROTTLE_CHANNEL && mode !== 'automatic' && (
        <Banner
          tone={mode === 'hold' ? 'danger' : 'warning'}
          message={t(`receiver.failsafe.throttle.${mode}`)}
        />
      )}
    </SettingAnchor>
  );
}

/** Without a signal the controller reports the failsafe position, which is what the pilot checks. */
function OutputBar({ channel }: { readonly channel: number }) {
  const pulseUs = useLiveSelection(
    radioInputSource,
    ({ value }) => value?.channelsUs[channel] ?? null,
  );
  return <ChannelBar label={getChannelName(channel)} channelIndex={channel} pulseUs={pulseUs} />;
}
