import { useState } from 'react';
import type { BankKind } from '../../domain/settings/settingValues';
import { useActiveBank } from '../useWorkspace';

export interface BankSelection {
  readonly selectedBank: number;
  /** The bank that the model flies on. Null in Review. */
  readonly activeBank: number | null;
  /** The transmitter moved to `activeBank`, and the page's edits keep it from following. */
  readonly isFollowBlocked: boolean;
  readonly selectBank: (bank: number) => void;
}

interface BankSelectionOptions {
  /** The bank of one of the page's edits; null when the page has none. */
  readonly editedBank: number | null;
  /** The bank that a link to the page asks for. */
  readonly initialBank?: number;
}

/** A page's bank follows the transmitter's switch, but never over unsaved edits. */
export function useBankSelection(
  bankKind: BankKind,
  { editedBank, initialBank }: BankSelectionOptions,
): BankSelection {
  const activeBank = useActiveBank(bankKind);
  const [selectedBank, selectBank] = useState(initialBank ?? editedBank ?? activeBank ?? 0);
  const [followedBank, setFollowedBank] = useState(editedBank ?? activeBank);

  const hasSwitchMoved = activeBank !== null && activeBank !== followedBank;
  if (hasSwitchMoved && (editedBank === null || selectedBank === activeBank)) {
    setFollowedBank(activeBank);
    selectBank(activeBank);
  }

  return { selectedBank, activeBank, isFollowBlocked: hasSwitchMoved, selectBank };
}
