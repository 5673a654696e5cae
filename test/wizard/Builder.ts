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
import { AIRFRAME, chooseStepCount, KIT_ANSWERS, observeMovement } from './workshop';

const MAX_ATTEMPT_COUNT = 20;
const MAX_SAMPLE_COUNT = 200;
const SAMPLE_INTERVAL_MS = 300;
const GESTURE_END_MS = 3000;

/** Works through the wizard's state as a person would: by the manual, the eye and a pitch gauge. */
export class Builder {
  /** Every prompt of the save flow. The builder accepts them all. */
  readonly prompts: SavePrompt[] = [];

  static async start(options: SimulatorOptions = {}, answers: Record<string, string> = {}) {
    const bench = await connectAppState({
      isControllerEmpty: true,
      airframe: AIRFRAME,
      ...options,
    });
    const builder = new Builder(bench, { ...KIT_ANSWERS, ...answers });
    await bench.runUntilSettled(loadProgress(bench.openModel));
    await bench.runUntilSettled(readController(bench.openModel));
    return builder;
  }

  private constructor(
    readonly bench: Awaited<ReturnType<typeof connectAppState>>,
    readonly answers: Record<string, string>,
  ) {
    getSaveFlowStore(bench.openModel).subscribe(({ prompt }, previous) => {
      if (!prompt || prompt === previous.prompt) return;
      this.prompts.push(prompt);
      queueMicrotask(() => prompt.answer(true));
    });
  }

  get progress() {
    return getProgress(this.bench.openModel);
  }

  private get context() {
    return getWizardContext(this.bench.openModel);
  }

  private get task() {
    return getQuestion(this.progress.questionId).getTask?.(this.context);
  }

  async workUntil(questionId: string) {
    while (this.progress.questionId !== questionId) {
      const currentId = this.progress.questionId;
      await this.answerQuestion();
      if (this.progress.questionId === currentId) {
        throw new Error(`Stuck at questionId=${currentId}: ${JSON.stringify(this.prompts.at(-1))}`);
      }
    }
  }

  /** Resolves with the obstacles, or with null if the helicopter is ready to fly. */
  async workToEnd() {
    await this.workUntil('finish');
    return this.bench.runUntilSettled(finishWizard(this.bench.openModel, () => undefined));
  }

  async answerQuestion() {
    const { runUntilSettled, openModel } = this.bench;
    await this.fillFields();
    const taskValues = await this.performTask();
    await runUntilSettled(completeQuestion(openModel, taskValues));
    await this.release();
  }

  async hold(target: HoldTarget) {
    const benchHold = getBenchHold(this.bench.openModel);
    benchHold.confirmSafety();
    await this.bench.runUntilSettled(benchHold.startHold(this.bench.app, target));
  }

  async release() {
    const benchHold = getBenchHold(this.bench.openModel);
    if (benchHold.store.getState().status !== 'idle')
      await this.bench.runUntilSettled(benchHold.releaseHold());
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
        await this.bench.runUntilSettled(setAnswer(this.bench.openModel, answerId, answer));
    }
  }

  private async performTask() {
    const { task } = this;
    if (task?.kind === 'liveCheck') return this.runLiveCheck();
    if (task?.kind === 'observation') await this.observe();
    if (task?.kind === 'adjustment') await this.adjust();
    if (task?.kind === 'calibration') await this.calibrate(task.calibrationKind);
    return {};
  }

  private async observe(isRepeat = false) {
    const { simulator, controls, clock, runUntilSettled, openModel } = this.bench;
    const { cause, expected, remedy } = this.task;
    if (cause.target) await this.hold(cause.target);
    else cause.gestures.forEach((gesture) => controls.performGesture(gesture));
    const answer = observeMovement(simulator, this.progress.questionId);
    await this.release();
    await clock.advanceBy(GESTURE_END_MS);
    if (answer === expected) return;

    if (isRepeat || !remedy.values)
      throw new Error(`Wrong at questionId=${this.progress.questionId}`);
    await runUntilSettled(saveReversal(openModel, remedy.values));
    await this.observe(true);
  }

  private async adjust() {
    const { simulator, runUntilSettled, openModel } = this.bench;
    for (const adjustment of this.task.adjustments) {
      await this.hold(adjustment.target);
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        const stepCount = chooseStepCount(simulator, adjustment);
        if (stepCount === 0) break;
        await runUntilSettled(
          saveCorrection(openModel, getSteppedValues(this.context, adjustment, stepCount)),
        );
      }
    }
  }

  private async calibrate(kind: CalibrationKind) {
    const { simulator, runUntilSettled, openModel } = this.bench;
    const axis = CALIBRATION_AXES[kind];
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const readings = [];
      for (const commandedDegrees of listCalibrationDegrees(kind, this.context.values)) {
        await this.hold(createAxisTarget(axis, commandedDegrees));
        readings.push({
          commandedDegrees,
          measuredDegrees: round(simulator.getBladeAngles()[axis], 1),
        });
      }
      await this.release();
      const result = computeCalibration(kind, readings, this.context.values);
      if (result.status === 'calibrated') return;
      await runUntilSettled(saveChanges(openModel, { changes: result.changes, source: 'wizard' }));
    }
    throw new Error(`No agreement for kind=${kind}`);
  }

  private async runLiveCheck() {
    const { link, controls, clock, runUntilSettled, openModel, session } = this.bench;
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
