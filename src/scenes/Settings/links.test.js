import { screen, userEvent } from "@testing-library/react-native";

import { CONTACTS } from "../../../dev/sampleData";
import { renderApp } from "../../../dev/testing/renderApp";

beforeEach(() => jest.useFakeTimers());

it.each([
  [/^Readiness check/, "Readiness", {}],
  [/^History/, "History", {}],
  ["Contacts, 1 contact", "Contacts", { contacts: [CONTACTS.smsOnly] }],
  [
    "Your message, Come quickly",
    "Message",
    { settings: { messageText: "Come\nquickly" } },
  ],
  ["Remote siren, Off", "RemoteSiren", { platform: "android" }],
  [
    "Remote siren, This phone can't receive it",
    "RemoteSiren",
    { platform: "ios" },
  ],
  [
    "Photo Mail recipients, 2 addresses",
    "PhotoRecipients",
    { settings: { photoRecipients: ["a@example.com", "b@example.com"] } },
  ],
  [/^Sign in/, "SignIn", {}],
  [/Signed in for email alerts$/, "Account", { isSignedIn: true }],
  [/^Support Wayflare/, "Support", {}],
  [/^About/, "About", {}],
])("the row %s opens %s", async (name, expectedRoute, options) => {
  const app = await renderApp({ route: "Settings", ...options });

  await userEvent.press(screen.getByRole("button", { name }));

  expect(app.getRouteName()).toBe(expectedRoute);
});
