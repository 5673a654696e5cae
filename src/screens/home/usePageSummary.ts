import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PageId } from '../../domain/settings/settingDef';
import { useActiveBank, useOpenModel } from '../../state/useWorkspace';
import { PAGE_SUMMARIES } from './pageSummaries';
import { SummaryReader } from './summaryReader';

/** The summary of a settings page, for the active banks. Review uses the first banks. */
export function usePageSummary(pageId: PageId): string {
  const { t } = useTranslation();
  const { model, valuesStore } = useOpenModel();
  const banks = { pid: useActiveBank('pid') ?? 0, rate: useActiveBank('rate') ?? 0 };
  const summary = useStore(valuesStore, ({ values }) =>
    PAGE_SUMMARIES[pageId]?.formatSummary(new SummaryReader(values, model.apiVersion, banks)),
  );
  return summary ?? t(`home.descriptions.${pageId}`);
}
