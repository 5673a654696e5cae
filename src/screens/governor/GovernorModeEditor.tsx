import { useTranslation } from 'react-i18next';
import { DescribedSelectCard } from '../../components/settings/DescribedSelectCard';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSetting } from '../../components/settings/useSetting';

const MODE_KEY = 'gov_mode';

export function GovernorModeEditor({ group }: GroupEditorProps) {
  return group.rows.map(({ key }) =>
    key === MODE_KEY ? <ModeCard key={key} /> : <SettingRow key={key} settingKey={key} />,
  );
}

function ModeCard() {
  const { t } = useTranslation();
  const setting = useSetting(MODE_KEY);
  const descriptions = t('governor.modes', { returnObjects: true });
  return setting && <DescribedSelectCard setting={setting} descriptions={descriptions} />;
}
