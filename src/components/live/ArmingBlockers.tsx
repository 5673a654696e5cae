import { useTranslation } from 'react-i18next';
import type { ArmingDisableFlag } from '../../domain/settings/identifiers/armingDisableFlags';
import { Banner } from '../Banner';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';

interface ArmingBlockersProps {
  readonly flags: readonly ArmingDisableFlag[];
  /** Returns what a press on the flag's row does, if anything. */
  readonly getAction?: (flag: ArmingDisableFlag) => (() => void) | undefined;
}

/** Each reason why the controller refuses to arm, with its remedy. */
export function ArmingBlockers({ flags, getAction }: ArmingBlockersProps) {
  const { t } = useTranslation();
  if (flags.length === 0) {
    return (
      <Banner
        tone="success"
        title={t('armingFlags.none.title')}
        message={t('armingFlags.none.remedy')}
      />
    );
  }
  return (
    <Stack>
      {flags.map((flag) => (
        <ListRow
          key={flag}
          icon="alert-outline"
          iconColor="warning"
          title={t(`armingFlags.${flag}.title`)}
          subtitle={t(`armingFlags.${flag}.remedy`)}
          onPress={getAction?.(flag)}
        />
      ))}
    </Stack>
  );
}
