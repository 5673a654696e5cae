import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { AttitudeDrawing } from '../../components/live/AttitudeDrawing';
import { ChannelBar } from '../../components/live/ChannelBar';
import { LiveNotice } from '../../components/live/LiveNotice';
import { useLivePolling } from '../../components/live/useLivePolling';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  CHANNEL_MAP_LETTERS,
  CONTROL_CHANNEL_COUNT,
} from '../../domain/settings/identifiers/channels';
import { getNumber } from '../../domain/settings/settingValues';
import type { WizardContext } from '../../domain/wizard/wizardContext';
import { getChannelName } from '../../i18n/rowNames';
import type { LiveStatus } from '../../link/hardwareCalls';
import { liveStatusSource } from '../../state/controller/liveData';
import { useLiveData } from '../../state/controller/useLiveData';
import type { QuestionProps } from './useWizard';

const THROTTLE_CHANNEL_INDEX = 4;
const SHOWN_AUX_COUNT = 6;
const MIN_CELL_VOLTS = 3.3;
const MAX_CELL_VOLTS = 4.4;

interface ReadingProps {
  readonly reading: LiveStatus | null;
}

/** The live data that a question is about. */
export function LiveReadings(props: QuestionProps) {
  const { value } = useLiveData(liveStatusSource);
  useLivePolling(liveStatusSource);
  return (
    <Card>
      <LiveNotice isOnCard source={liveStatusSource} />
      <Reading {...props} reading={value} />
    </Card>
  );
}

function Reading({ question, context, reading }: QuestionProps & ReadingProps) {
  const { t } = useTranslation();
  switch (question.name) {
    case 'motorCheck':
      return reading && <BatteryReading context={context} volts={reading.battery.voltageVolts} />;
    case 'radioLink':
    case 'sticks':
      return <ReceiverChannels context={context} reading={reading} />;
    case 'swashSticks':
    case 'tailStick':
      return <Channels indexes={range(THROTTLE_CHANNEL_INDEX)} reading={reading} />;
    case 'throttleHold':
    case 'failsafe':
      return <Channels indexes={[THROTTLE_CHANNEL_INDEX]} reading={reading} />;
    case 'armSwitch':
    case 'bankChannel':
    case 'rescueSwitch': {
      const indexes = range(CONTROL_CHANNEL_COUNT, CONTROL_CHANNEL_COUNT + SHOWN_AUX_COUNT);
      return <Channels indexes={indexes} reading={reading} />;
    }
    case 'bankCheck': {
      const { pid, rate } = (reading ?? context).status.activeBanks;
      return (
        <Text aria-live="polite" variant="value" align="center">
          {t('wizard.check.banks', { pidBank: pid + 1, rateBank: rate + 1 })}
        </Text>
      );
    }
    default:
      return <AttitudeDrawing attitude={reading?.attitudeDegrees ?? null} />;
  }
}

interface ChannelsProps extends ReadingProps {
  /** After the channel map. */
  readonly indexes: readonly number[];
  readonly getLabel?: (channelIndex: number) => string;
}

function Channels({ indexes, reading, getLabel = getChannelName }: ChannelsProps) {
  const rowCount = Math.ceil(indexes.length / 2);
  const columns = [indexes.slice(0, rowCount), indexes.slice(rowCount)];
  return (
    <Row gap="lg" align="flex-start">
      {columns
        .filter((column) => column.length > 0)
        .map((column) => (
          <Stack key={column[0]} isFlexible>
            {column.map((index) => (
              <ChannelBar
                key={index}
                label={getLabel(index)}
                pulseUs={reading?.channelsUs[index] ?? null}
              />
            ))}
          </Stack>
        ))}
    </Row>
  );
}

/** By the receiver's numbers, because the channel map is not known to be right yet. */
function ReceiverChannels({
  context,
  reading,
}: ReadingProps & { readonly context: WizardContext }) {
  const { t } = useTranslation();
  const map = CHANNEL_MAP_LETTERS.map((letter) => getNumber(context.values, `map.${letter}`) ?? 0);
  const getChannelNumber = (index: number) => (map[index] ?? index) + 1;
  return (
    <Channels
      indexes={range(map.length).sort(
        (first, second) => getChannelNumber(first) - getChannelNumber(second),
      )}
      reading={reading}
      getLabel={(index) => t('wizard.check.channel', { number: getChannelNumber(index) })}
    />
  );
}

function BatteryReading({
  context,
  volts,
}: {
  readonly context: WizardContext;
  readonly volts: number;
}) {
  const { t } = useTranslation();
  const cellCount = Number(context.answers.cellCount ?? 0);
  const isPlausible = volts >= cellCount * MIN_CELL_VOLTS && volts <= cellCount * MAX_CELL_VOLTS;
  const hasReading = volts > 0 && cellCount > 0;
  return (
    <Stack gap="xs">
      <Text variant="value">
        {hasReading
          ? t('wizard.battery.reading', { volts: volts.toFixed(1) })
          : t('wizard.battery.absent')}
      </Text>
      <Text color={hasReading && !isPlausible ? 'warning' : 'textSecondary'}>
        {hasReading
          ? t(`wizard.battery.${isPlausible ? 'fits' : 'differs'}`, { cellCount })
          : t('wizard.battery.absentHint')}
      </Text>
    </Stack>
  );
}
