import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SettingAnchor } from '../../components/settings/SettingAnchor';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import {
  computeNotchHz,
  getNotchKeys,
  getNotchValues,
  type NotchAxis,
  type RpmNotch,
} from '../../domain/filters/rpmNotches';
import { getSettingDef } from '../../domain/settings/catalog';
import { formatSettingValue } from '../../i18n/settingValueText';
import { useOpenModel } from '../../state/useWorkspace';
import { useDrivetrain } from './useDrivetrain';

const UNUSED_NOTCH: RpmNotch = { source: 0, q: 0, centre: 0 };
const Q_SLIDER_RANGE = [20, 100] as const;
const CENTRE_SLIDER_RANGE = [-500, 500] as const;

interface NotchRowProps {
  readonly axis: NotchAxis;
  readonly index: number;
  readonly notch: RpmNotch;
}

function useNotchHeading({ axis, index, notch }: NotchRowProps) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const frequencyHz = computeNotchHz(notch, useDrivetrain());
  const keys = getNotchKeys(axis, index);
  const formatCell = (column: keyof RpmNotch) =>
    formatSettingValue(getSettingDef(apiVersion, keys[column]), notch[column]);
  const subtitleKey = notch.source === 0 ? 'unused' : 'summary';

  return {
    title: formatCell('source'),
    subtitle: t(`filters.notches.${subtitleKey}`, { number: index + 1, q: formatCell('q') }),
    value:
      frequencyHz === undefined
        ? undefined
        : t('filters.notches.frequency', { value: Math.round(frequencyHz) }),
  };
}

export function PresetNotchRow(props: NotchRowProps) {
  return (
    <SettingAnchor settingKeys={Object.values(getNotchKeys(props.axis, props.index))}>
      <ListRow accessible {...useNotchHeading(props)} />
    </SettingAnchor>
  );
}

interface CustomNotchRowProps extends NotchRowProps {
  readonly isModified: boolean;
  readonly isExpanded: boolean;
  readonly onExpandedChange: (isExpanded: boolean) => void;
}

export function CustomNotchRow({
  isModified,
  isExpanded,
  onExpandedChange,
  ...props
}: CustomNotchRowProps) {
  const { t } = useTranslation();
  const { editValues, isLocked, isReadOnly } = useSettingsEditor();
  const heading = useNotchHeading(props);
  const { axis, index, notch } = props;
  const keys = getNotchKeys(axis, index);

  function removeNotch() {
    editValues(getNotchValues(axis, index, UNUSED_NOTCH));
    onExpandedChange(false);
  }

  return (
    <Accordion
      {...heading}
      subtitle={
        isModified ? `${heading.subtitle} · ${t('settingsPage.row.modified')}` : heading.subtitle
      }
      isExpanded={isExpanded}
      onChange={onExpandedChange}
    >
      <SettingRow settingKey={keys.source} />
      <SettingRow settingKey={keys.q} sliderRange={Q_SLIDER_RANGE} />
      <SettingRow settingKey={keys.centre} sliderRange={CENTRE_SLIDER_RANGE} />
      {!isReadOnly && notch.source !== 0 && (
        <Button
          variant="danger"
          label={t('filters.notches.remove', { number: index + 1 })}
          isDisabled={isLocked}
          onPress={removeNotch}
        />
      )}
    </Accordion>
  );
}
