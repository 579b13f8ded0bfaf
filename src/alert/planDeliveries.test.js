import { CONTACTS } from "../../dev/sampleData";
import {
  advanceTime,
  createSmsContacts,
  getFirstDelivery,
  getLatestAlert,
  listSentTexts,
  MINUTE_MS,
  raiseAlert,
  startAlertScenario,
  startScenario,
} from "../../dev/testing/engineScenario";

const createText = (length) =>
  "Help me, room 12. ".repeat(length).slice(0, length - 1) + "!";

it("sends 2,000 characters to one contact as one multipart text", async () => {
  const messageText = createText(2000);
  const app = await startAlertScenario({ settings: { messageText } });
  expect(app.phone.getState().sentTexts).toMatchObject([
    { text: expect.stringContaining(messageText), partCount: 14 },
  ]);
});

it("sends 71 Cyrillic characters and an emoji whole", async () => {
  const messageText = `${"я".repeat(66)}😀${"я".repeat(5)}`;
  const app = await startAlertScenario({ settings: { messageText } });
  expect(listSentTexts(app)[0]).toContain(messageText);
});

describe("2,000 characters to 3 contacts", () => {
  const messageText = createText(2000);
  const contacts = [CONTACTS.withSiren, ...createSmsContacts(2)];

  it("gives everyone the location first, then the full text", async () => {
    const app = await startAlertScenario({
      contacts,
      settings: { messageText },
    });
    await advanceTime(3 * MINUTE_MS);
    const shortText = expect.stringMatching(
      /^I need help\. More follows\.\nLast known location: https/,
    );
    expect(listSentTexts(app)).toEqual([
      shortText,
      shortText,
      shortText,
      messageText,
      messageText,
      messageText,
    ]);
  });

  it("puts the keyword in the short text alone", async () => {
    const app = await startAlertScenario({
      contacts,
      settings: { messageText },
    });
    await advanceTime(3 * MINUTE_MS);
    expect(
      listSentTexts(app).filter((text) => text.includes("#SOSSIREN#")),
    ).toEqual([expect.stringContaining("More follows")]);
  });

  it("stays within 30 parts a minute across a restart", async () => {
    const app = await startAlertScenario({
      contacts,
      settings: { messageText },
    });
    await app.restart();
    await advanceTime(3 * MINUTE_MS);
    expect(
      app.phone.getState().smsAttempts.map(({ outcome }) => outcome),
    ).toEqual(Array(6).fill("sent"));
  });

  it("sends the full text after a failed short text is retried", async () => {
    const app = await startAlertScenario({
      contacts,
      settings: { messageText },
      nextSmsOutcomes: ["rejected"],
    });
    app.engine.retryDelivery(getLatestAlert(app).id, getFirstDelivery(app).id);
    await advanceTime(3 * MINUTE_MS);
    expect(
      listSentTexts(app).filter((text) => text === messageText),
    ).toHaveLength(3);
  });
});

it("sends a text above 25 parts as numbered messages", async () => {
  const messageText = createText(9000);
  const app = await startAlertScenario({ settings: { messageText } });
  await advanceTime(5 * MINUTE_MS);
  const chunks = listSentTexts(app).slice(1);
  expect(chunks.map((chunk) => chunk.slice(0, 6))).toEqual([
    "(1/3) ",
    "(2/3) ",
    "(3/3) ",
  ]);
  expect(chunks.map((chunk) => chunk.slice(6)).join("")).toBe(messageText);
});

it("sends the location at once when a test has used most of the budget", async () => {
  const app = await startScenario({
    contacts: createSmsContacts(2),
    settings: { messageText: createText(2000) },
  });
  await raiseAlert(app, { trigger: "test" });
  await raiseAlert(app);
  expect(
    listSentTexts(app).filter((text) =>
      text.startsWith("I need help. More follows."),
    ),
  ).toHaveLength(2);
});
