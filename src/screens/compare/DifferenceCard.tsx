import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { ChangeGroup } from '../../domain/backup/changeGroups';
import { getGroupHeading } from '../../i18n/backupText';
import { describeChange, type ChangeContext } from '../../i18n/describeChange';
import { TableHeading, TableRow, type ColumnNames } from './ComparisonTable';

const INITIAL_ROW_COUNT = 8;

interface DifferenceCardProps {
  readonly group: ChangeGroup;
  readonly names: ColumnNames;
  readonly context: ChangeContext;
}

export function DifferenceCard({ group, names, context }: DifferenceCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { changes } = group;
  const visibleChanges = isExpanded ? changes : changes.slice(0, INITIAL_ROW_COUNT);

  return (
    <Card>
      <TableHeading title={getGroupHeading(group)} names={names} />
      {visibleChanges.map((change) => {
        const { label, term, oldText, newText } = describeChange(change, context);
        return (
          <TableRow
            key={change.key}
            label={label}
            detail={`(${term})`}
            names={names}
            ownText={oldText}
            otherText={newText}
          />
        );
      })}
      {visibleChanges.length < changes.length && (
        <Button
          variant="text"
          label={t('settingsPage.changeList.showAll', { count: changes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
