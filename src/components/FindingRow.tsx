import { useTranslation } from 'react-i18next';
import { isStop, type Finding } from '../domain/setupCheck/checkSetup';
import { getFindingText } from '../i18n/findingText';
import { ListRow } from './ListRow';

interface FindingRowProps {
  readonly finding: Finding;
  readonly onPress?: () => void;
}

export function FindingRow({ finding, onPress }: FindingRowProps) {
  const { t } = useTranslation();
  const { title, detail } = getFindingText(finding);
  return (
    <ListRow
      icon={isStop(finding) ? 'alert-octagon' : 'alert-outline'}
      iconColor={isStop(finding) ? 'danger' : 'warning'}
      title={title}
      subtitle={detail}
      aria-label={`${t(`setupCheck.levels.${finding.level}`)}: ${title}`}
      accessibilityHint={detail}
      onPress={onPress}
    />
  );
}
