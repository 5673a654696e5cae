import { createStore } from 'zustand';
import { hasCliContent, type BackupContent } from '../../domain/backup/backup';
import { isPinCommand } from '../../domain/backup/cli/cliTables';
import { countCliChanges, listPlannedChanges } from '../../domain/backup/restore/planRestore';
import type { RestorePlan } from '../../domain/backup/restore/planRestore';
import type { LinkType } from '../../domain/hardware';
import { restartAndVerify } from '../../operations/applyChanges/restartAndVerify';
import { readRestoreBaseline } from '../../operations/backup/readRestoreBaseline';
import { runRestore, type RestoreResult } from '../../operations/backup/runRestore';
import { getOperationContext, type OpenModel } from '../openModel';
import { confirmWrite, type Confirmation } from '../edits/saveFlow';
import { getBackupStore, runActivity, type ActivityControls } from './backupStore';
import { isRecoverySource, loadRestoreSource } from './restoreSource';
import type { LoadedSource, RestoreSource } from './restoreSource';

export interface RestorePreview extends LoadedSource {
  readonly current: BackupContent;
  readonly linkType: LinkType;
  /** The connection in which `current` was read. */
  readonly connectionCount: number | undefined;
}

export type RestoreStep =
  | { readonly name: 'reading' | 'writing' | 'restarting' }
  | { readonly name: 'failed'; readonly error: unknown }
  | { readonly name: 'preview'; readonly preview: RestorePreview }
  | {
      readonly name: 'result';
      readonly preview: RestorePreview;
      readonly plan: RestorePlan;
      readonly result: RestoreResult;
    };

/** The catalog knows the hazards of the other settings. */
function listCliConfirmations(plan: RestorePlan): Confirmation[] {
  if (countCliChanges(plan) === 0) return [];
  const affectsOutputs =
    plan.cliCommands.some(isPinCommand) ||
    plan.cliChanges.some(({ key }) => /^(motor|dshot)_/.test(key));
  return affectsOutputs ? ['motor', 'restartIncluded'] : ['restartIncluded'];
}

/** The steps of one visit to the Restore screen. */
export class RestoreFlow {
  readonly store = createStore<{ readonly step: RestoreStep }>(() => ({
    step: { name: 'reading' },
  }));
  private isConfirming = false;
  private hasRestarted = false;

  constructor(
    private readonly openModel: OpenModel,
    private readonly source: RestoreSource,
  ) {}

  /** `includesCli` restarts the controller, as does a recovery. Warn the pilot first. */
  async readPreview(includesCli = false): Promise<void> {
    this.setStep({ name: 'reading' });
    try {
      const preview = await runActivity(this.openModel, 'restore', (controls) =>
        this.readController(includesCli, controls),
      );
      this.setStep({ name: 'preview', preview });
    } catch (error) {
      this.setStep({ name: 'failed', error });
    }
  }

  /** A write cannot be cancelled. */
  cancelRead(): void {
    const { activity } = getBackupStore(this.openModel).getState();
    if (activity?.kind === 'restore') activity.abortController.abort();
  }

  /** Asks for the safety confirmations that a save of the same changes would, then writes. */
  async writePlan(preview: RestorePreview, plan: RestorePlan): Promise<void> {
    if (!(await this.confirmPlan(preview, plan))) return;
    this.setStep({ name: 'writing' });
    try {
      const result = await runActivity(this.openModel, 'restore', ({ onProgress }) =>
        runRestore(getOperationContext(this.openModel), {
          plan,
          current: preview.current,
          isRecovery: isRecoverySource(this.source),
          onProgress: ({ stage, fraction }) => {
            this.setStep({ name: stage });
            onProgress(fraction);
          },
        }),
      );
      this.setStep({ name: 'result', preview, plan, result });
    } catch (error) {
      this.setStep({ name: 'failed', error });
    }
  }

  private setStep(step: RestoreStep): void {
    this.store.setState({ step });
  }

  private async confirmPlan({ content }: RestorePreview, plan: RestorePlan): Promise<boolean> {
    if (this.isConfirming || this.store.getState().step.name !== 'preview') return false;
    this.isConfirming = true;
    const changes = listPlannedChanges(plan);
    const { apiVersion, values } = content;
    const restoreOrigin = {
      apiVersion,
      values,
      isOtherController: plan.origin !== 'sameController',
    };
    const request = { changes, source: 'restore', shouldRestart: true, restoreOrigin } as const;
    const isConfirmed = await confirmWrite(this.openModel, request, listCliConfirmations(plan));
    this.isConfirming = false;
    return isConfirmed;
  }

  private async readController(includesCli: boolean, controls: ActivityControls) {
    const context = getOperationContext(this.openModel);
    const loadedSource = await loadRestoreSource(context, this.source);
    const { linkType } = context.link.getMspContext();
    // The pilot's consent covers the first read of a recovery, not a later one.
    const mustRestart = isRecoverySource(this.source) && !this.hasRestarted;
    if (mustRestart) {
      // Values that were written but not stored would pass for restored. A restart discards them.
      const { error } = await restartAndVerify(context, []);
      if (error) throw error;
      this.hasRestarted = true;
    }
    const recoversCli = mustRestart && linkType === 'usb' && hasCliContent(loadedSource.content);
    const current = await readRestoreBaseline(context, loadedSource.content, {
      ...controls,
      includesCli: includesCli || recoversCli,
    });
    const connectionCount = this.openModel.session?.store.getState().connectionCount;
    return { ...loadedSource, current, linkType, connectionCount };
  }
}
