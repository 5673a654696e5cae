import { chunk, range } from 'es-toolkit';
import { CONTROL_CHANNEL_COUNT } from '../../domain/settings/identifiers/channels';
import { getChannelName } from '../../i18n/rowNames';
import { Row, Stack } from '../Stack';
import { ChannelBar } from './ChannelBar';

const AUX_COLUMN_COUNT = 2;

interface ChannelBarsProps {
  /** After the channel map. Null draws the controls without values. */
  readonly channelsUs: readonly number[] | null;
}

/** The five controls at full width, and the AUX channels in columns. */
export function ChannelBars({ channelsUs }: ChannelBarsProps) {
  const auxIndexes = range(CONTROL_CHANNEL_COUNT, channelsUs?.length ?? CONTROL_CHANNEL_COUNT);
  const renderBar = (index: number) => (
    <ChannelBar
      key={index}
      label={getChannelName(index)}
      channelIndex={index}
      pulseUs={channelsUs?.[index] ?? null}
    />
  );

  return (
    <Stack gap="md">
      {range(CONTROL_CHANNEL_COUNT).map(renderBar)}
      {chunk(auxIndexes, AUX_COLUMN_COUNT).map((rowIndexes) => (
        <Row key={rowIndexes[0]} gap="lg">
          {range(AUX_COLUMN_COUNT).map((column) => (
            <Stack key={column} isFlexible>
              {rowIndexes.slice(column, column + 1).map(renderBar)}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
