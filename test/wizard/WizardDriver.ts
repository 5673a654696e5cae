import { round } from 'es-toolkit';
import type { SimulatorOptions } from '../../dev/simulator/simulatorOptions';
import {
  CALIBRATION_AXES,
  computeCalibration,
  listCalibrationDegrees,
  type CalibrationKind,
} from '../../src/domain/bench/calibration';
import { createAxisTarget, type HoldTarget } from '../../src/domain/bench/holdTarget';
import { getSteppedValues } from '../../src/domain/wizard/adjustment';
import {
  addSample,
  getCurrentStage,
  INITIAL_CHECK_STATE,
} from '../../src/domain/wizard/checks/liveCheck';
import { CONFIRMED, getAnswerId } from '../../src/domain/wizard/field';
import { getQuestion } from '../../src/domain/wizard/sequence';
import { getBenchHold } from '../../src/state/controller/benchHold';
import { calibrateLevel } from '../../src/state/controller/levelCalibration';
import { saveChanges } from '../../src/state/edits/saveChanges';
import { getSaveFlowStore, type SavePrompt } from '../../src/state/edits/saveFlow';
import { finishWizard } from '../../src/state/wizard/finishWizard';
import {
  completeQuestion,
  saveCorrection,
  saveReversal,
  setAnswer,
} from '../../src/state/wizard/wizardActions';
import {
  getProgress,
  getWizardContext,
  loadProgress,
  readController,
} from '../../src/state/wizard/wizardStore';
import { connectAppState } from '../support/connectAppState';
import { AIRFRAME, ANSWERS } from './fixtures';
import { chooseStepCount, observeMovement } from './measurements';

const MAX_ATTEMPT_COUNT = 20;
const MAX_SAMPLE_COUNT = 200;
const SAMPLE_INTERVAL_MS = 300;
const GESTURE_END_MS = 3000;

/** Runs the wizard's actions without screens, answering each question from the simulator. */
export class WizardDriver {
  /** Every prompt of the save flow. The driver accepts them all. */
  readonly prompts: SavePrompt[] = [];

  static async openWizard(options: SimulatorOptions = {}, answers: Record<string, string> = {}) {
    const connection = await connectAppState({
      isControllerEmpty: true,
      airframe: AIRFRAME,
      ...options,
    });
    const driver = new WizardDriver(connection, { ...ANSWERS, ...answers });
    await connection.runUntilSettled(loadProgress(connection.openModel));
    await connection.runUntilSettled(readController(connection.openModel));
    return driver;
  }

  private constructor(
    readonly connection: Awaited<ReturnType<typeof connectAppState>>,
    readonly answers: Record<string, string>,
  ) {
    getSaveFlowStore(connection.openModel).subscribe(({ prompt }, previous) => {
      if (!prompt || prompt === previous.prompt) return;
      this.prompts.push(prompt);
      queueMicrotask(() => prompt.answer(true));
    });
  }

  get progress() {
    return getProgress(this.connection.openModel);
  }

  private get context() {
    return getWizardContext(this.connection.openModel);
  }

  private get task() {
    return getQuestion(this.progress.questionId).getTask?.(this.context);
  }

  async advanceToQuestion(questionId: string) {
    while (this.progress.questionId !== questionId) {
      const currentId = this.progress.questionId;
      await this.answerQuestion();
      if (this.progress.questionId === currentId) {
        throw new Error(
          `No progress at questionId=${currentId}: ${JSON.stringify(this.prompts.at(-1))}`,
        );
      }
    }
  }

  /** Resolves with the blockers, or with null if the helicopter is ready to fly. */
  async completeWizard() {
    await this.advanceToQuestion('finish');
    return this.connection.runUntilSettled(
      finishWizard(this.connection.openModel, () => undefined),
    );
  }

  async answerQuestion() {
    const { runUntilSettled, openModel } = this.connection;
    await this.fillFields();
    const taskValues = await this.performTask();
    await runUntilSettled(completeQuestion(openModel, taskValues));
    await this.releaseHold();
  }

  private async startHold(target: HoldTarget) {
    const benchHold = getBenchHold(this.connection.openModel);
    benchHold.confirmSafety();
    await this.connection.runUntilSettled(benchHold.startHold(this.connection.app, target));
  }

  private async releaseHold() {
    const benchHold = getBenchHold(this.connection.openModel);
    if (benchHold.store.getState().status !== 'idle')
      await this.connection.runUntilSettled(benchHold.releaseHold());
  }

  /** An answer can add a field, so the list is read again after each one. */
  private async fillFields() {
    const { listFields } = getQuestion(this.progress.questionId);
    for (let index = 0; ; index++) {
      const field = listFields?.(this.context)[index];
      if (!field) return;
      const answerId = getAnswerId(field);
      const answer = field.kind === 'confirmation' ? CONFIRMED : this.answers[answerId];
      if (answer)
        await this.connection.runUntilSettled(
          setAnswer(this.connection.openModel, answerId, answer),
        );
    }
  }

  private async performTask() {
    const { task } = this;
    if (task?.kind === 'liveCheck') return this.runLiveCheck();
    if (task?.kind === 'observation') await this.answerObservation();
    if (task?.kind === 'adjustment') await this.performAdjustments();
    if (task?.kind === 'calibration') await this.calibrateAxis(task.calibrationKind);
    return {};
  }

  private async answerObservation(isRepeat = false) {
    const { simulator, controls, clock, runUntilSettled, openModel } = this.connection;
    const { cause, expected, remedy } = this.task;
    if (cause.target) await this.startHold(cause.target);
    else cause.gestures.forEach((gesture) => controls.performGesture(gesture));
    const answer = observeMovement(simulator, this.progress.questionId);
    await this.releaseHold();
    await clock.advanceBy(GESTURE_END_MS);
    if (answer === expected) return;

    if (isRepeat || !remedy.values)
      throw new Error(`Unexpected movement at questionId=${this.progress.questionId}`);
    await runUntilSettled(saveReversal(openModel, remedy.values));
    await this.answerObservation(true);
  }

  private async performAdjustments() {
    const { simulator, runUntilSettled, openModel } = this.connection;
    for (const adjustment of this.task.adjustments) {
      await this.startHold(adjustment.target);
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        const stepCount = chooseStepCount(simulator, adjustment);
        if (stepCount === 0) break;
        await runUntilSettled(
          saveCorrection(openModel, getSteppedValues(this.context, adjustment, stepCount)),
        );
      }
    }
  }

  private async calibrateAxis(kind: CalibrationKind) {
    const { simulator, runUntilSettled, openModel } = this.connection;
    const axis = CALIBRATION_AXES[kind];
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const readings = [];
      for (const commandedDegrees of listCalibrationDegrees(kind, this.context.values)) {
        await this.startHold(createAxisTarget(axis, commandedDegrees));
        readings.push({
          commandedDegrees,
          measuredDegrees: round(simulator.getBladeAngles()[axis], 1),
        });
      }
      await this.releaseHold();
      const result = computeCalibration(kind, readings, this.context.values);
      if (result.status === 'calibrated') return;
      await runUntilSettled(saveChanges(openModel, { changes: result.changes, source: 'wizard' }));
    }
    throw new Error(`Calibration did not converge for kind=${kind}`);
  }

  private async runLiveCheck() {
    const { link, controls, clock, runUntilSettled, openModel, session } = this.connection;
    if (this.progress.questionId === 'level') await runUntilSettled(calibrateLevel(openModel));
    const { check } = this.task;
    if (check.isOptional) return {};

    let state = INITIAL_CHECK_STATE;
    let startedStage;
    for (let count = 0; count < MAX_SAMPLE_COUNT && !state.failure; count++) {
      const stage = getCurrentStage(check, state);
      if (!stage) {
        await clock.advanceBy(GESTURE_END_MS);
        return check.getValues?.(state.passedRecordings);
      }
      const reading = await runUntilSettled(link.controller.readLiveStatus());
      const isTransmitterOff = session.store.getState().device.transmitter === 'off';
      state = addSample(check, state, { ...reading, isTransmitterOff }, true);
      if (stage !== startedStage && stage.gesture) controls.performGesture(stage.gesture);
      startedStage = stage;
      await clock.advanceBy(SAMPLE_INTERVAL_MS);
    }

    if (!state.failure?.correction) {
      const stageId = getCurrentStage(check, state).id;
      throw new Error(`stageId=${stageId} ended with failureId=${state.failure?.failureId}`);
    }
    await runUntilSettled(saveCorrection(openModel, state.failure.correction));
    return this.runLiveCheck();
  }
}
