import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChangeSummary } from '../../components/flights/ChangeSummary';
import { Toolbar } from '../../components/Toolbar';
import { useWriteLock } from '../../state/useWorkspace';
import type { ProposalState } from './useProposal';

const ADVICE_PAGES = { governor: 'governor', tailMotor: 'governor', rescue: 'rescue' } as const;

interface ProposalToolbarProps {
  readonly state: ProposalState;
  readonly bank: number;
}

/** Applies a proposed change, or opens the page that a piece of advice names. */
export function ProposalToolbar({ state, bank }: ProposalToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useWriteLock() !== null;
  const { proposal, refresh, isBusy, applyProposal } = state;

  if (proposal?.kind === 'advice') {
    const { adviceId } = proposal;
    const openPage = () => {
      if (adviceId === 'boundReached') navigation.navigate('BlackBox');
      else navigation.navigate('SettingsPage', { pageId: ADVICE_PAGES[adviceId], bank });
    };
    return (
      <Toolbar>
        <Button
          isFlexible
          variant="secondary"
          label={t(`tuning.adviceLinks.${adviceId}`)}
          onPress={openPage}
        />
      </Toolbar>
    );
  }
  return (
    <Toolbar>
      {proposal && <ChangeSummary changes={proposal.changes} />}
      <Button
        isFlexible
        label={t('tuning.apply')}
        trailingIcon={isLocked ? 'lock' : 'check'}
        isBusy={isBusy}
        isDisabled={isLocked || !proposal || refresh.status !== 'confirmed'}
        onPress={() => void applyProposal()}
      />
    </Toolbar>
  );
}
