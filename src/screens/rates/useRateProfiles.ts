import { useMemo } from 'react';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { getProfileValues, getRateProfile, type RateProfile } from '../../domain/rates/rateProfile';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';

export interface RateProfiles {
  readonly saved: RateProfile;
  readonly edited: RateProfile;
  readonly isLocked: boolean;
  readonly setProfile: (profile: RateProfile) => void;
}

/** The curves of the page's bank. Undefined when the app does not know the rates type. */
export function useRateProfiles(): RateProfiles | undefined {
  const { bank } = useSettingsPage();
  const { isLocked, editValues } = useSettingsEditor();
  const savedValues = useSavedValues();
  const saved = useMemo(() => getRateProfile(savedValues, bank), [savedValues, bank]);
  const edited = useEditedValues((values) => getRateProfile(values, bank));
  if (!saved || !edited) return undefined;

  const setProfile = (profile: RateProfile) => editValues(getProfileValues(profile, bank));
  return { saved, edited, isLocked, setProfile };
}
