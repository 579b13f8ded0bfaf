const PERIODIC_WAKE_UP_MS = 60 * 60 * 1000;
const JOB_START_DELAY_MS = 1000;

/** Runs the system's alarms, jobs and reminders, which do not depend on the app's process. */
export function startAlarms(phone) {
  /** Calls `schedule(state)` now and when one of `keys` changes. It returns its timers. */
  function scheduleOnChange(keys, schedule) {
    let timers = schedule(phone.getState());
    phone.store.subscribe((state, previousState) => {
      if (keys.some((key) => state[key] !== previousState[key])) {
        timers.forEach(phone.clearTimer);
        timers = schedule(phone.getState());
      }
    });
  }

  function sendWakeUp(consumedRequest) {
    phone.setState({ wakeUp: consumedRequest });
    phone.sendCommand({ type: "wake" });
  }

  scheduleOnChange(["wakeUp"], ({ wakeUp: { atMs } }) =>
    atMs === null
      ? []
      : [phone.setTimer(() => sendWakeUp({ atMs: null }), atMs - Date.now())],
  );

  scheduleOnChange(["wakeUp", "isOnline"], ({ wakeUp, isOnline }) => {
    const startJob = () => sendWakeUp({ whenOnline: false });
    return wakeUp.whenOnline && isOnline
      ? [phone.setTimer(startJob, JOB_START_DELAY_MS)]
      : [];
  });

  scheduleOnChange(["isPeriodicWakeUpEnabled"], (state) => {
    const timers = [];
    function scheduleNextWakeUp() {
      timers[0] = phone.setTimer(() => {
        scheduleNextWakeUp();
        phone.sendCommand({ type: "wake" });
      }, PERIODIC_WAKE_UP_MS);
    }
    if (state.isPeriodicWakeUpEnabled) scheduleNextWakeUp();
    return timers;
  });

  function showReminder(reminder) {
    const { reminders, permissions } = phone.getState();
    phone.setState({
      reminders: reminders.filter((other) => other !== reminder),
    });
    if (permissions.notifications === "granted") {
      phone.addRecord("shownReminders", reminder);
    }
  }

  scheduleOnChange(["reminders"], ({ reminders }) =>
    reminders.map((reminder) =>
      phone.setTimer(() => showReminder(reminder), reminder.atMs - Date.now()),
    ),
  );
}
