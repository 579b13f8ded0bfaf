import { logError } from "./logError";

// setTimeout overflows above 2^31 ms, and does not follow changes of the wall clock.
const MAX_TIMER_DELAY_MS = 60_000;

/**
 * A task inspects the stores, starts whatever is due, and reports what it waits for.
 * It runs after every state change, so it must change nothing when nothing is due.
 *
 * @callback Task
 * @param {number} nowMs
 * @returns {TaskStatus | (TaskStatus | undefined)[] | undefined}
 *
 * @typedef {object} TaskStatus
 * @property {number} [deadlineMs] Run again at this time, even if the process is killed.
 * @property {number} [timerMs] Run again at this time if the process is still alive.
 * @property {boolean} [isBusy] The process must stay alive.
 * @property {boolean} [needsInternet] Run again when internet returns, even if the process is killed.
 */

export function createScheduler({ background, flush }) {
  let tasks = null;
  let onPassComplete = null;
  let isPassRequested = false;
  let timer = null;
  let armedWakeUp = null;
  const idleResolvers = [];

  function runTask(task, nowMs) {
    try {
      return task(nowMs);
    } catch (error) {
      // A fault in one task must not stop the other channels.
      logError(error);
    }
  }

  function armWakeUp(deadlineMs, whenOnline) {
    const atMs = deadlineMs === Infinity ? null : deadlineMs;
    if (armedWakeUp?.atMs === atMs && armedWakeUp.whenOnline === whenOnline)
      return;
    armedWakeUp = { atMs, whenOnline };
    background.scheduleWakeUp(armedWakeUp).catch((error) => {
      logError(error);
      armedWakeUp = null;
    });
  }

  function runPass() {
    isPassRequested = false;
    if (!tasks) return;
    const nowMs = Date.now();
    const statuses = tasks
      .flatMap((task) => runTask(task, nowMs))
      .filter(Boolean);
    // A task changed the state, so these statuses are outdated and another pass follows.
    if (isPassRequested) return;

    const findEarliest = (field) =>
      Math.min(...statuses.map((status) => status[field] ?? Infinity));
    const deadlineMs = findEarliest("deadlineMs");
    const nextPassMs = Math.min(deadlineMs, findEarliest("timerMs"));
    clearTimeout(timer);
    if (nextPassMs !== Infinity) {
      timer = setTimeout(
        requestPass,
        Math.min(nextPassMs - nowMs, MAX_TIMER_DELAY_MS),
      );
    }
    armWakeUp(
      deadlineMs,
      statuses.some((status) => status.needsInternet),
    );

    const isBusy = statuses.some((status) => status.isBusy);
    onPassComplete(isBusy);
    if (!isBusy) idleResolvers.splice(0).forEach((resolve) => resolve());
  }

  function requestPass() {
    if (isPassRequested) return;
    isPassRequested = true;
    Promise.resolve().then(runPass);
  }

  return {
    requestPass,

    /** @param {{ tasks: Task[], onPassComplete: (isBusy: boolean) => void }} options */
    start(options) {
      ({ tasks, onPassComplete } = options);
      requestPass();
    },

    /** Arms the wake-up again at the next pass, since a fired alarm or a reboot clears it. */
    rearmWakeUp() {
      armedWakeUp = null;
      requestPass();
    },

    async waitUntilIdle() {
      await new Promise((resolve) => {
        idleResolvers.push(resolve);
        requestPass();
      });
      await flush();
    },

    stop() {
      tasks = null;
      clearTimeout(timer);
    },
  };
}
