import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../theme/useIsCompact';
import { SegmentedControl, type Segment } from '../SegmentedControl';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

interface BankSelectorProps {
  /** Replaces "Bank" as the accessible name, and hides the caption. */
  readonly label?: string;
  readonly bankCount: number;
  readonly selectedBank: number | null;
  /** The bank that the transmitter selects. */
  readonly activeBank?: number | null;
  readonly editedBanks?: readonly number[];
  readonly isDisabled?: boolean;
  readonly onChange: (bank: number) => void;
}

export function BankSelector({
  label,
  bankCount,
  selectedBank,
  activeBank,
  editedBanks = [],
  isDisabled,
  onChange,
}: BankSelectorProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  function createSegment(bank: number): Segment<number> {
    const isActive = bank === activeBank;
    const isEdited = editedBanks.includes(bank);
    const descriptions = [
      t('settingsPage.bank.name', { number: bank + 1 }),
      isActive && t('settingsPage.bank.active'),
      isEdited && t('settingsPage.bank.edited'),
    ];
    return {
      value: bank,
      label: isEdited && bank !== selectedBank ? `${bank + 1}•` : String(bank + 1),
      accessibilityLabel: descriptions.filter(Boolean).join(', '),
      trailingIcon: isActive ? 'access-point' : undefined,
    };
  }

  return (
    <Row>
      {label === undefined && !isCompact && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {t('settingsPage.bank.label')}
        </Text>
      )}
      <Stack isFlexible>
        <SegmentedControl
          label={label ?? t('settingsPage.bank.label')}
          options={range(bankCount).map(createSegment)}
          value={selectedBank}
          isDisabled={isDisabled}
          onChange={onChange}
        />
      </Stack>
    </Row>
  );
}
