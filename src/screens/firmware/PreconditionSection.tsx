import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Checklist, type ChecklistItem } from '../../components/Checklist';
import { Section } from '../../components/Section';
import type { UpdatePreconditions } from '../../domain/firmware/preconditions';
import type { FirmwareUpdate } from '../../state/firmware/firmwareUpdate';
import type { Session } from '../../state/session/session';
import { useUpdatePreconditions } from '../../state/firmware/useUpdatePreconditions';

const TRANSMITTER_STATUSES = {
  off: 'done',
  confirmed: 'done',
  unknown: 'warning',
  on: 'failed',
} as const;

function listItems(
  t: TFunction,
  { wifi, transmitter, isArmed }: UpdatePreconditions,
  isTransmitterConfirmedOff: boolean,
): ChecklistItem[] {
  const transmitterState =
    transmitter === 'unknown' && isTransmitterConfirmedOff ? 'confirmed' : transmitter;
  return [
    {
      label: t('firmware.preconditions.wifi'),
      status: wifi ? 'done' : 'warning',
      detail: wifi
        ? t('firmware.preconditions.wifiUp', { networkName: wifi.networkName })
        : t('firmware.preconditions.wifiDown'),
    },
    {
      label: t('firmware.preconditions.transmitter'),
      status: TRANSMITTER_STATUSES[transmitterState],
      detail: t(`firmware.preconditions.transmitterStates.${transmitterState}`),
    },
    {
      label: t('firmware.preconditions.disarmed'),
      status: isArmed ? 'failed' : 'done',
      detail: t(`firmware.preconditions.${isArmed ? 'isArmed' : 'isDisarmed'}`),
    },
  ];
}

interface PreconditionSectionProps {
  readonly session: Session;
  readonly update: FirmwareUpdate;
}

export function PreconditionSection({ session, update }: PreconditionSectionProps) {
  const { t } = useTranslation();
  const preconditions = useUpdatePreconditions(session);
  const isConfirmed = useStore(update.store, (state) => state.isTransmitterConfirmedOff);
  const isConnected = useStore(session.store, (state) => state.connectionState === 'connected');

  // Without a connection a failure is still worth showing, but a pass is outdated.
  const items = listItems(t, preconditions, isConfirmed).map((item): ChecklistItem =>
    isConnected || item.status === 'failed'
      ? item
      : { ...item, status: 'pending', detail: t('firmware.preconditions.offline') },
  );

  return (
    <Section title={t('firmware.preconditions.title')}>
      <Checklist items={items} />
      {isConnected && preconditions.transmitter === 'unknown' && (
        <CheckboxRow
          title={t('firmware.preconditions.confirmTransmitter')}
          isChecked={isConfirmed}
          onChange={(isChecked) => update.confirmTransmitterOff(isChecked)}
        />
      )}
    </Section>
  );
}
