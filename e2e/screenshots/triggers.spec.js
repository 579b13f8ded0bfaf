import { expect, test } from "../support/fixtures";

const POWER_ON = {
  triggers: { button: true, notification: true, power: true },
};

const STATES = [
  [
    "triggers",
    { route: "Settings", settings: POWER_ON },
    "settings.powerOptions",
  ],
  [
    "triggers-ios",
    { route: "Settings", platform: "ios" },
    "settings.iosLimits",
  ],
  [
    "triggers-problems",
    {
      route: "Settings",
      settings: POWER_ON,
      permissions: { notifications: "blocked" },
      isPowerButtonStartRefused: true,
    },
    "settings.notificationsOff",
  ],
  [
    "power-button-stopped",
    {
      route: "PowerButton",
      settings: POWER_ON,
      isPowerButtonStartRefused: true,
    },
    "power.stoppedMessage",
  ],
];

for (const [name, options, textKey] of STATES) {
  test(name, async ({ app, capture, page, t }) => {
    await app.open(options);
    await expect(page.getByText(t(`triggers:${textKey}`))).toBeVisible();
    await capture(name);
  });
}

test("power button set-up", async ({ app, capture, page, t }) => {
  const selectAnswer = (answer) =>
    page
      .getByRole("radio", { name: t(`triggers:power.systemCall.${answer}`) })
      .click();
  await app.open({
    route: "PowerButton",
    permissions: { backgroundLocation: "undetermined" },
  });
  await capture("power-button-off");

  await selectAnswer("mandatory");
  await capture("power-button-advice");

  await selectAnswer("disabled");
  await page.getByRole("button", { name: t("triggers:power.enable") }).click();
  await expect(page.getByText(t("triggers:power.running"))).toBeVisible();
  await capture("power-button-on");
});

test("confirmation before practice", async ({ app, capture, t }) => {
  await app.open({ route: "PowerButton", settings: POWER_ON });
  await app.pressButton(t("triggers:power.practise"));
  await capture("power-practice-confirmation");
});

test("power button practice", async ({ app, capture, page, t }) => {
  await app.open({ route: "PowerPractice", settings: POWER_ON });
  await capture("power-practice");

  await app.callPhone("pressPowerButton", 3);
  await capture("power-practice-counting");

  await app.callPhone("pressPowerButton", 5);
  await capture("power-practice-complete");
});
