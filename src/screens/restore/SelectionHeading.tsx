import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';

interface SelectionHeadingProps {
  readonly groupIds: readonly string[];
  readonly excludedIds: readonly string[];
  readonly onChange: (excludedIds: readonly string[]) => void;
}

/** Heads the groups of a restore, and includes or excludes all of them at once. */
export function SelectionHeading({ groupIds, excludedIds, onChange }: SelectionHeadingProps) {
  const { t } = useTranslation();
  const hasExclusions = groupIds.some((id) => excludedIds.includes(id));
  return (
    <Section
      title={t('restore.differences')}
      trailing={
        groupIds.length > 1 && (
          <Chip
            label={t(hasExclusions ? 'restore.selectAll' : 'restore.selectNone')}
            onPress={() => onChange(hasExclusions ? [] : groupIds)}
          />
        )
      }
    />
  );
}
