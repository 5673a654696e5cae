import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChannelBar } from '../../components/live/ChannelBar';
import { RadioSignalNotice } from '../../components/live/LiveNotice';
import { SelectField } from '../../components/settings/SelectField';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import {
  assignChannel,
  CHANNEL_ORDER_IDS,
  CHANNEL_ORDERS,
  findChannelOrderId,
  getChannelMap,
  getChannelMapValues,
  isPermutation,
  parseChannelOrder,
  type ChannelMap,
} from '../../domain/radio/channelMap';
import { getReceiverChannelName } from '../../i18n/radioText';
import { getChannelName } from '../../i18n/rowNames';
import { useSavedValues } from '../../state/edits/edits';
import { radioInputSource } from '../../state/controller/liveData';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useLiveSelection } from '../../state/controller/useLiveData';
import { ChannelRow } from './ChannelRow';

export function ChannelMapEditor() {
  const { t } = useTranslation();
  const { editValues, isLocked } = useSettingsEditor();
  const map = useEditedValues(getChannelMap);
  const savedMap = getChannelMap(useSavedValues());
  if (!map || !savedMap) return null;

  const editMap = (newMap: ChannelMap) => editValues(getChannelMapValues(newMap));
  const channelOptions = map.map((_, channel) => ({
    value: channel,
    label: getReceiverChannelName(channel),
    description: map.includes(channel) ? getChannelName(map.indexOf(channel)) : undefined,
  }));

  return (
    <Card>
      <SettingHeading
        label={t('receiver.map.label')}
        term={t('receiver.map.term')}
        help={t('receiver.map.help')}
        isModified={false}
      />
      <SelectField
        isLabelHidden
        label={t('receiver.map.label')}
        options={CHANNEL_ORDER_IDS.map((id) => ({
          value: id,
          label: t(`receiver.map.orders.${id}`),
          description: CHANNEL_ORDERS[id],
        }))}
        value={findChannelOrderId(map) ?? null}
        placeholder={t('receiver.map.custom')}
        isDisabled={isLocked}
        onChange={(id) => editMap(parseChannelOrder(CHANNEL_ORDERS[id]))}
      />
      {!isPermutation(map) && (
        <Text role="alert" variant="captionStrong" color="warning">
          {t('receiver.map.invalid')}
        </Text>
      )}
      <RadioSignalNotice isOnCard />
      {map.map((channel, controlIndex) => (
        <ChannelRow
          key={controlIndex}
          isModified={channel !== savedMap[controlIndex]}
          bar={<MappedChannelBar controlIndex={controlIndex} channel={channel} />}
          field={
            <SelectField
              isLabelHidden
              label={t('receiver.map.channelOf', { name: getChannelName(controlIndex) })}
              description={t('receiver.map.swap')}
              options={channelOptions}
              value={channel}
              placeholder={getReceiverChannelName(channel)}
              isDisabled={isLocked}
              onChange={(newChannel) => editMap(assignChannel(map, controlIndex, newChannel))}
            />
          }
        />
      ))}
    </Card>
  );
}

interface MappedChannelBarProps {
  readonly controlIndex: number;
  readonly channel: number;
}

/** Shows the receiver's channel, so that an edited map can be checked before it is saved. */
function MappedChannelBar({ controlIndex, channel }: MappedChannelBarProps) {
  const pulseUs = useLiveSelection(radioInputSource, ({ value }) =>
    value?.hasSignal ? (value.receiverChannelsUs[channel] ?? null) : null,
  );
  return (
    <ChannelBar
      label={getChannelName(controlIndex)}
      channelIndex={controlIndex}
      pulseUs={pulseUs}
    />
  );
}
