import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlightHeading } from '../../components/flights/FlightHeading';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { FlightNoteRows } from './FlightNoteRows';

interface TuneFrameProps {
  readonly log: StoredLog;
  readonly toolbar?: ReactNode;
  /** The content of the restore section. */
  readonly children: ReactNode;
}

export function TuneFrame({ log, toolbar, children }: TuneFrameProps) {
  const { t } = useTranslation();
  return (
    <ModelScreen title={t('flightTune.title')} backLabel={t('common.back')} toolbar={toolbar}>
      <FlightHeading log={log} />
      <FlightNoteRows log={log} />
      <Section title={t('flightTune.section')}>
        <Stack gap="md">{children}</Stack>
      </Section>
    </ModelScreen>
  );
}
