import { chunk } from 'es-toolkit';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';

const MAX_COLUMN_COUNT = 3;

interface SegmentGridProps {
  readonly label: string;
  readonly options: readonly Segment<string>[];
  readonly value: string | null;
  readonly isDisabled: boolean;
  readonly onChange: (value: string) => void;
}

/** A single choice in rows of equal length. */
export function SegmentGrid({ options, ...controlProps }: SegmentGridProps) {
  const rowCount = Math.ceil(options.length / MAX_COLUMN_COUNT);
  return (
    <Stack gap="xs">
      {chunk(options, Math.ceil(options.length / rowCount)).map((row) => (
        <SegmentedControl key={row[0]?.value} options={row} {...controlProps} />
      ))}
    </Stack>
  );
}
