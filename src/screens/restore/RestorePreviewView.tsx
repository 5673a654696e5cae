import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CliChangeRows } from '../../components/backup/CliChangeRows';
import { Banner } from '../../components/Banner';
import { screenContentStyle } from '../../components/Screen';
import { ChangeRows } from '../../components/settings/ChangeRows';
import { Stack } from '../../components/Stack';
import { EmptyState } from '../../components/StateViews';
import {
  CLI_GROUP_ID,
  countCliChanges,
  excludeGroups,
  listPlannedChanges,
  planRestore,
} from '../../domain/backup/restore/planRestore';
import { diffValues, mergeChanges } from '../../domain/settings/settingValues';
import { getGroupHeading } from '../../i18n/backupText';
import type { RestoreFlow, RestorePreview } from '../../state/backup/restoreFlow';
import { isRecoverySource, type RestoreSource } from '../../state/backup/restoreSource';
import { useSavedValues } from '../../state/edits/edits';
import { useSessionState, useWriteLock } from '../../state/useWorkspace';
import { CliOption } from './CliOption';
import { GroupCard } from './GroupCard';
import { PreviewHeader } from './PreviewHeader';
import { RestoreFrame } from './RestoreFrame';
import { RestoreToolbar } from './RestoreToolbar';
import { SelectionHeading } from './SelectionHeading';
import { SkippedSettings } from './SkippedSettings';

const INITIAL_ROW_COUNT = 5;

interface RestorePreviewViewProps {
  readonly flow: RestoreFlow;
  readonly source: RestoreSource;
  readonly preview: RestorePreview;
  readonly onLeave: () => void;
}

/** The read is also the safety backup, so it must still be what the controller holds. */
function useIsOutdated({ current, connectionCount }: RestorePreview): boolean {
  const savedValues = useSavedValues();
  const hasReconnected = useSessionState((state) => state?.connectionCount !== connectionCount);
  return hasReconnected || diffValues(current.values, savedValues).length > 0;
}

export function RestorePreviewView({ flow, source, preview, onLeave }: RestorePreviewViewProps) {
  const { t } = useTranslation();
  const isLocked = useWriteLock() !== null;
  const isOutdated = useIsOutdated(preview);
  const [isReplacement, setIsReplacement] = useState(false);
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);
  const { content, current, linkType } = preview;

  const plan = useMemo(
    () => planRestore({ source: content, current, linkType, isReplacement }),
    [content, current, linkType, isReplacement],
  );
  const changeContext = useMemo(
    () => ({
      apiVersion: current.apiVersion,
      oldValues: current.values,
      newValues: mergeChanges(current.values, listPlannedChanges(plan)),
    }),
    [current, plan],
  );
  const selectedPlan = excludeGroups(plan, excludedIds);
  const cliChangeCount = countCliChanges(plan);
  const groupIds = [
    ...plan.groups.map(({ id }) => id),
    ...(cliChangeCount > 0 ? [CLI_GROUP_ID] : []),
  ];
  const hasDifferences = groupIds.length > 0;
  const getSelectionProps = (id: string) => ({
    isIncluded: !excludedIds.includes(id),
    onToggle: () => setExcludedIds(xor(excludedIds, [id])),
  });

  return (
    <RestoreFrame
      isScrollable={false}
      pinned={
        isOutdated &&
        !isLocked && (
          <Banner
            tone="warning"
            message={t('restore.outdated')}
            action={{ label: t('restore.readAgain'), onPress: () => void flow.readPreview() }}
          />
        )
      }
      toolbar={
        <RestoreToolbar
          plan={selectedPlan}
          hasDifferences={hasDifferences}
          isRecovery={isRecoverySource(source)}
          isDisabled={isLocked || isOutdated}
          onConfirm={() => void flow.writePlan(preview, selectedPlan)}
          onLeave={onLeave}
        />
      }
    >
      <FlatList
        data={plan.groups}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <PreviewHeader
            source={source}
            backup={preview.backup}
            plan={plan}
            onReplacementChange={setIsReplacement}
          >
            {hasDifferences && (
              <SelectionHeading
                groupIds={groupIds}
                excludedIds={excludedIds}
                onChange={setExcludedIds}
              />
            )}
          </PreviewHeader>
        }
        ListEmptyComponent={
          hasDifferences ? null : (
            <EmptyState
              icon="check-circle-outline"
              color="success"
              title={t('restore.noDifferences.title')}
              message={t('restore.noDifferences.message')}
            />
          )
        }
        renderItem={({ item: group }) => (
          <GroupCard
            title={getGroupHeading(group)}
            changeCount={group.changes.length}
            {...getSelectionProps(group.id)}
          >
            <ChangeRows
              changes={group.changes}
              context={changeContext}
              initialCount={INITIAL_ROW_COUNT}
              isBankHidden
            />
          </GroupCard>
        )}
        ListFooterComponent={
          <Stack gap="md">
            {cliChangeCount > 0 && (
              <GroupCard
                title={t('restore.cli.title')}
                changeCount={cliChangeCount}
                {...getSelectionProps(CLI_GROUP_ID)}
              >
                <CliChangeRows changes={plan.cliChanges} commands={plan.cliCommands} />
              </GroupCard>
            )}
            <CliOption
              preview={preview}
              isDisabled={isLocked}
              onConfirm={() => void flow.readPreview(true)}
            />
            <SkippedSettings skipped={plan.skipped} />
          </Stack>
        }
      />
    </RestoreFrame>
  );
}
