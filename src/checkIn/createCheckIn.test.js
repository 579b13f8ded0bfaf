import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  getLatestAlert,
  HOUR_MS,
  listSentSubjects,
  listSentTexts,
  MINUTE_MS,
  START_TIME_MS,
  startScenario,
} from "../../dev/testing/engineScenario";
import {
  getScheduledMailStatus,
  selectBlockingCheckIn,
  selectCheckIns,
} from "./selectors";

const MISSED_SUBJECT = "I missed my safety check-in";
const MAIL_TIME_MS = START_TIME_MS + 35 * MINUTE_MS;

async function startTimer(options) {
  const app = await startScenario(options);
  await app.locator.refreshLocation();
  app.checkIn.startCheckIn({ durationMs: 30 * MINUTE_MS, note: "Taxi 4821" });
  await advanceTime(0);
  return app;
}

const startTimerWithEmail = (options) =>
  startTimer({ contacts: [CONTACTS.emailOnly], isSignedIn: true, ...options });
const getMailStatus = (app) =>
  getScheduledMailStatus(selectCheckIns(app.stores.outbox.getState())[0]);

describe("at the deadline", () => {
  it("texts that a check-in was missed, with the note, after a reboot", async () => {
    const app = await startTimer();
    app.kill();
    app.phone.reboot();
    await advanceTime(31 * MINUTE_MS);
    expect(listSentTexts(app)).toEqual([
      expect.stringMatching(
        /^I missed my safety check-in\..*\nMy note: Taxi 4821\nLast known/,
      ),
    ]);
  });

  it("ignores test mode", async () => {
    const app = await startTimer({
      settings: { testModeUntilMs: START_TIME_MS + HOUR_MS },
    });
    await advanceTime(31 * MINUTE_MS);
    expect(getLatestAlert(app).testMode).toBe(false);
  });

  it("treats Cancel as a check-in", async () => {
    const app = await startTimerWithEmail();
    await advanceTime(30 * MINUTE_MS + 1000);
    app.engine.cancelAlert();
    await advanceTime(HOUR_MS);
    expect(listSentSubjects(app)).toEqual([]);
  });

  it("replaces the scheduled email with the phone's own", async () => {
    const app = await startTimerWithEmail();
    await advanceTime(HOUR_MS);
    expect(app.phone.api.getSentMails()).toMatchObject([
      { body: expect.stringMatching(/^I missed my safety check-in/) },
    ]);
  });

  it("leaves the scheduled email in place without signal", async () => {
    const app = await startTimerWithEmail();
    app.phone.setState({ isOnline: false, hasSignal: false });
    await advanceTime(HOUR_MS);
    expect(listSentSubjects(app)).toEqual([MISSED_SUBJECT]);
  });
});

it("reminds the user 2 min before the deadline", async () => {
  const app = await startTimer();
  expect(app.phone.getState().reminders).toMatchObject([
    { atMs: START_TIME_MS + 28 * MINUTE_MS },
  ]);
});

it("sends nothing after a check-in", async () => {
  const app = await startTimerWithEmail({ contacts: [CONTACTS.smsAndEmail] });
  app.checkIn.completeCheckIn();
  await advanceTime(HOUR_MS);
  expect([
    ...listSentTexts(app),
    ...listSentSubjects(app),
    ...app.phone.getState().shownReminders,
  ]).toEqual([]);
});

it("keeps its deadline when the time zone changes", async () => {
  const app = await startTimer();
  const getOffset = jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(-540);
  await app.restart();
  await advanceTime(HOUR_MS);
  getOffset.mockRestore();
  expect(getLatestAlert(app).sendingAt).toBe("2027-01-10T21:17:05.000Z");
});

it.each([4 * MINUTE_MS, 25 * HOUR_MS, NaN])(
  "refuses a duration of %d ms",
  async (durationMs) => {
    const app = await startScenario();
    expect(() => app.checkIn.startCheckIn({ durationMs })).toThrow(RangeError);
  },
);

describe("the scheduled email", () => {
  it("goes 5 min after the deadline, with the note and the last location", async () => {
    const app = await startTimerWithEmail();
    const [{ sendAt, body }] = app.phone.api.getMails();
    expect(sendAt).toBe("2027-01-10T21:22:00.000Z");
    expect(body).toMatch(
      /I may simply be offline.*\nMy note: Taxi 4821\nLast known location: .*45.76404,4.83566 \(10 Jan 21:47 UTC\+1\)/,
    );
  });

  it("shows as scheduled only after the 202", async () => {
    const app = await startTimerWithEmail({ isOnline: false });
    expect(getMailStatus(app).state).toBe("scheduling");
    app.phone.setState({ isOnline: true });
    await advanceTime(0);
    expect(getMailStatus(app)).toEqual({
      state: "scheduled",
      sendAtMs: MAIL_TIME_MS,
    });
  });

  it("is scheduled again before the old one is cancelled when the timer is extended", async () => {
    const app = await startTimerWithEmail();
    app.phone.api.requests.length = 0;
    app.checkIn.extendCheckIn(15 * MINUTE_MS);
    await advanceTime(0);
    expect(app.phone.api.requests.map(({ route }) => route)).toEqual([
      "POST /mail",
      "DELETE /mail/{id}",
    ]);
  });

  it("keeps its old time while an extension is offline", async () => {
    const app = await startTimerWithEmail();
    app.phone.setState({ isOnline: false });
    app.checkIn.extendCheckIn(15 * MINUTE_MS);
    await advanceTime(0);
    expect(getMailStatus(app)).toEqual({
      state: "scheduling",
      sendAtMs: MAIL_TIME_MS,
    });
  });

  describe("after an offline check-in", () => {
    async function checkInOffline() {
      const app = await startTimerWithEmail();
      app.phone.setState({ isOnline: false });
      app.checkIn.completeCheckIn();
      await advanceTime(0);
      return app;
    }

    it("shows as pending, with the time at which it would go", async () => {
      expect(getMailStatus(await checkInOffline())).toEqual({
        state: "cancelling",
        sendAtMs: MAIL_TIME_MS,
      });
    });

    it("blocks signing out", async () => {
      const app = await checkInOffline();
      expect(
        selectBlockingCheckIn(app.stores.outbox.getState()),
      ).not.toBeNull();
    });

    it.each([
      [10, []],
      [40, [MISSED_SUBJECT, "I'm safe now"]],
    ])(
      "and %i min without internet, the contact gets %j",
      async (minuteCount, expectedSubjects) => {
        const app = await checkInOffline();
        await advanceTime(minuteCount * MINUTE_MS);
        app.phone.setState({ isOnline: true });
        await advanceTime(HOUR_MS);
        expect(listSentSubjects(app)).toEqual(expectedSubjects);
      },
    );
  });
});

it("cancels the countdown when the user checks in just after the deadline", async () => {
  const app = await startTimer();
  await advanceTime(30 * MINUTE_MS + 1000);
  app.checkIn.completeCheckIn();
  await advanceTime(MINUTE_MS);
  expect(listSentTexts(app)).toEqual([]);
});
