import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { RoleDiagram } from '../../components/illustrations/RoleDiagram';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { FirmwareImage } from '../../domain/firmware/firmwareImage';
import type { Session } from '../../state/session/session';
import type { ColorName } from '../../theme/colors';

interface BoardCardProps {
  readonly session: Session;
  readonly image: FirmwareImage | null;
}

export function BoardCard({ session, image }: BoardCardProps) {
  const { t } = useTranslation();
  const device = useStore(session.store, (state) => state.device);
  return (
    <Card>
      <RoleDiagram role={device.role} />
      <Text variant="label">{`${device.name} · ${t(`session.roles.${device.role}`)}`}</Text>
      <Stack gap="xs">
        <VersionRow label={t('firmware.installed')} version={device.firmwareVersion} />
        {image && (
          <VersionRow
            label={t('firmware.newVersion')}
            version={image.version ?? t('firmware.unknownVersion')}
            color="accent"
          />
        )}
      </Stack>
    </Card>
  );
}

interface VersionRowProps {
  readonly label: string;
  readonly version: string;
  readonly color?: ColorName;
}

function VersionRow({ label, version, color }: VersionRowProps) {
  return (
    <Row accessible>
      <Text color="textSecondary">{label}</Text>
      <Stack isFlexible>
        <Text variant="button" color={color} align="right">
          {version}
        </Text>
      </Stack>
    </Row>
  );
}
