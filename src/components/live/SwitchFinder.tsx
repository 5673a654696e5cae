import { useTranslation } from 'react-i18next';
import {
  getSwitchPosition,
  POSITION_RANGES,
  SWITCH_POSITIONS,
  type SwitchChoice,
} from '../../domain/radio/channelRange';
import { AUX_CHANNEL_COUNT } from '../../domain/settings/identifiers/channels';
import { getAuxChannelName } from '../../i18n/radioText';
import { useAuxPulse } from '../../state/controller/useLiveData';
import { sizes } from '../../theme/tokens';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Stepper } from '../settings/Stepper';
import { Row } from '../Stack';
import { Text } from '../Text';
import { RadioSignalNotice } from './LiveNotice';
import { RangeBar, type RangeBand } from './RangeBar';
import { useMovedChannel } from './useMovedChannel';

interface SwitchFinderProps {
  readonly value: SwitchChoice | null;
  readonly onChange: (choice: SwitchChoice) => void;
  /** Replaces the choice of a position, where the whole channel is used. */
  readonly bands?: readonly RangeBand[];
}

/** Selects a switch by moving it, or by hand. The screen must poll `radioInputSource`. */
export function SwitchFinder({ value, onChange, bands }: SwitchFinderProps) {
  const { t } = useTranslation();
  const auxChannel = value?.auxChannel ?? -1;
  const pulseUs = useAuxPulse(auxChannel);
  useMovedChannel('aux', (movedChannel, movedPulseUs) =>
    onChange({ auxChannel: movedChannel, position: getSwitchPosition(movedPulseUs) }),
  );

  return (
    <Card>
      <RadioSignalNotice isOnCard />
      <Stepper
        label={t('radio.finder.channel')}
        value={auxChannel}
        min={0}
        max={AUX_CHANNEL_COUNT - 1}
        step={1}
        isDisabled={false}
        onValueChange={(newChannel) =>
          onChange({ auxChannel: newChannel, position: value?.position ?? 'high' })
        }
      >
        <Row justify="center" aria-live="polite" style={{ minHeight: sizes.touchTarget }}>
          <Text variant="value" color={value ? 'text' : 'textSecondary'} align="center">
            {value ? getAuxChannelName(auxChannel) : t('radio.finder.waiting')}
          </Text>
        </Row>
      </Stepper>
      <RangeBar
        label={t('radio.finder.range')}
        bands={value ? (bands ?? [POSITION_RANGES[value.position]]) : []}
        pulseUs={value && pulseUs}
      />
      {!bands && (
        <SegmentedControl
          isOnCard
          label={t('radio.finder.position')}
          options={SWITCH_POSITIONS.map((position) => ({
            value: position,
            label: t(`radio.positions.${position}`),
          }))}
          value={value?.position ?? null}
          isDisabled={!value}
          onChange={(position) => onChange({ auxChannel, position })}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t('radio.finder.caution')}
      </Text>
    </Card>
  );
}
