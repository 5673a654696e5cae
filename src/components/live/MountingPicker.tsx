import { useTranslation } from 'react-i18next';
import {
  DIRECTIONS,
  findAlignment,
  findMounting,
  listTopDirections,
  type BoardAlignment,
  type Direction,
} from '../../domain/radio/boardMounting';
import { useIsCompact } from '../../theme/useIsCompact';
import { SelectField } from '../settings/SelectField';
import { Row, Stack } from '../Stack';

interface MountingPickerProps {
  readonly alignment: BoardAlignment;
  readonly isDisabled: boolean;
  readonly onChange: (alignment: BoardAlignment) => void;
}

/** Sets the three alignment angles from where the board's arrow and top point. */
export function MountingPicker({ alignment, isDisabled, onChange }: MountingPickerProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const Layout = isCompact ? Stack : Row;
  const mounting = findMounting(alignment);
  const arrow = mounting?.arrow ?? 'forward';
  const createOption = (direction: Direction) => ({
    value: direction,
    label: t(`radio.mounting.directions.${direction}`),
  });

  function selectMounting(newArrow: Direction, preferredTop: Direction | undefined) {
    const tops = listTopDirections(newArrow);
    const top = tops.find((candidate) => candidate === preferredTop) ?? tops[0];
    const newAlignment = top && findAlignment({ arrow: newArrow, top });
    if (newAlignment) onChange(newAlignment);
  }

  return (
    <Layout>
      <Stack isFlexible={!isCompact}>
        <SelectField
          label={t('radio.mounting.arrow')}
          options={DIRECTIONS.map(createOption)}
          value={mounting?.arrow ?? null}
          placeholder={t('radio.mounting.angled')}
          isDisabled={isDisabled}
          onChange={(newArrow) => selectMounting(newArrow, mounting?.top)}
        />
      </Stack>
      <Stack isFlexible={!isCompact}>
        <SelectField
          label={t('radio.mounting.top')}
          options={listTopDirections(arrow).map(createOption)}
          value={mounting?.top ?? null}
          placeholder={t('radio.mounting.angled')}
          isDisabled={isDisabled}
          onChange={(top) => selectMounting(arrow, top)}
        />
      </Stack>
    </Layout>
  );
}
