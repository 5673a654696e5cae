import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { ComparisonTable, type ComparisonColumn } from '../../components/lists/ComparisonTable';
import type { ChangeGroup } from '../../domain/backup/changeGroups';
import { getGroupHeading } from '../../i18n/backupText';
import { describeChange, type ChangeContext } from '../../i18n/describeChange';

interface DifferenceCardProps {
  readonly group: ChangeGroup;
  readonly columns: readonly ComparisonColumn[];
  readonly context: ChangeContext;
  readonly isInitiallyExpanded: boolean;
}

export function DifferenceCard({
  group,
  columns,
  context,
  isInitiallyExpanded,
}: DifferenceCardProps) {
  const { t } = useTranslation();
  const rows = group.changes.map((change) => {
    const { label, term, oldText, newText } = describeChange(change, context);
    return { label, term, texts: [oldText, newText] };
  });

  return (
    <Accordion
      variant="card"
      title={getGroupHeading(group)}
      subtitle={t('compare.differenceCount', { count: rows.length })}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <ComparisonTable columns={columns} rows={rows} />
    </Accordion>
  );
}
