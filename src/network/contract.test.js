import { readFileSync } from "node:fs";

import Ajv from "ajv";
import addFormats from "ajv-formats";
import { parse as parseYaml } from "yaml";

import { TEST_LOGIN } from "../../dev/fakes/api";
import { CONTACTS } from "../../dev/sampleData";
import { createTestRuntime } from "../../dev/testing/createTestRuntime";

const MAIL = {
  id: "0b9d6c1a-3f52-4e87-a1c4-5d2e7f908b36",
  alertId: "alert-1",
  to: ["sam@example.com"],
  subject: "SOS",
  body: "I need help.",
  language: "fr",
};
const IP_LOCATION = {
  lat: 45.75,
  lon: 4.85,
  countryCode: "FR",
  accuracyM: 20_000,
  utcOffsetMinutes: 60,
};

/** Adapts an OpenAPI 3.0 schema to ajv, and forbids the fields that it does not declare. */
function convertSchema(key, value) {
  if (value?.properties) return { ...value, additionalProperties: false };
  // ajv allows `nullable` only beside `type`. These schemas list null in `oneOf`.
  if (value?.nullable && !value.type) return { ...value, nullable: undefined };
  return value;
}

const openApi = parseYaml(
  readFileSync(require.resolve("../../server/openapi.yaml"), "utf8"),
  convertSchema,
);
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

function findSchemaViolations(schema, value) {
  const validate = ajv.compile({ ...schema, components: openApi.components });
  return validate(value) ? [] : validate.errors;
}

function findBodyViolations(definition, body) {
  if (!definition?.content)
    return body === undefined ? [] : ["unexpected body"];
  const [{ schema }] = Object.values(definition.content);
  // A binary field is a string in OpenAPI.
  const value = body?.image ? { ...body, image: "binary" } : body;
  return findSchemaViolations(schema, value);
}

function findViolations({
  route,
  token,
  idempotencyKey,
  mailId,
  body,
  response,
}) {
  const [method, path] = route.split(" ");
  const operation = openApi.paths[path][method.toLowerCase()];
  const responseDefinition = operation.responses[response.status];
  const parameterValues = { "Idempotency-Key": idempotencyKey, id: mailId };
  return [
    ...(Boolean(token) === Boolean(operation.security)
      ? []
      : ["token does not match `security`"]),
    ...(operation.parameters ?? []).flatMap(({ name, schema }) =>
      findSchemaViolations(schema, parameterValues[name]),
    ),
    ...findBodyViolations(operation.requestBody, body),
    ...(responseDefinition
      ? findBodyViolations(responseDefinition, response.data)
      : [`undeclared status ${response.status}`]),
  ].map((violation) => ({ route, violation }));
}

/** Calls every operation once, whatever the earlier ones return. */
async function callEveryOperation({ api, services, phone }) {
  const fileName = await services.photos.save({ uri: "file:///photo.jpg" });
  const calls = [
    () => api.requestCode({ email: TEST_LOGIN.email, language: "fr" }),
    () => api.verifyCode({ email: TEST_LOGIN.email, code: "000000" }),
    () => api.verifyCode(TEST_LOGIN),
    () => api.refreshSession(),
    () => api.getMail(MAIL.id),
    () =>
      api.sendMail({
        ...MAIL,
        sendAt: new Date(Date.now() + 60_000).toISOString(),
      }),
    () =>
      api.sendPhotoMail({
        ...MAIL,
        id: services.device.createUuid(),
        fileName,
      }),
    () => api.getMail(MAIL.id),
    () => api.cancelMail(MAIL.id),
    () => api.cancelMail(services.device.createUuid()),
    async () => phone.api.failRecipient(MAIL.to[0]),
    () => api.getMail(MAIL.id),
    () => api.getIpLocation(),
    () => api.revokeSession(TEST_LOGIN.token),
    () => api.deleteAccount(),
  ];
  for (const call of calls) {
    await Promise.allSettled([call(), jest.advanceTimersByTimeAsync(2000)]);
  }
}

beforeEach(() => jest.useFakeTimers());

it("calls every operation of openapi.yaml except the health check", async () => {
  const app = await createTestRuntime({ isSignedIn: true });
  const expectedRoutes = Object.entries(openApi.paths)
    .filter(([path]) => path !== "/health")
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path}`,
      ),
    );

  await callEveryOperation(app);

  expect(new Set(app.phone.api.requests.map(({ route }) => route))).toEqual(
    new Set(expectedRoutes),
  );
});

it.each([
  {},
  { ipLocation: IP_LOCATION },
  { ipLocation: { ...IP_LOCATION, accuracyM: null, utcOffsetMinutes: null } },
  { mode: "unavailable" },
  { isCodeExpired: true },
  { isRateLimited: true },
  { isQuotaExceeded: true },
])("matches openapi.yaml with the switches %j", async (apiSwitches) => {
  const app = await createTestRuntime({ isSignedIn: true, apiSwitches });

  await callEveryOperation(app);

  expect(app.phone.api.requests.flatMap(findViolations)).toEqual([]);
});

it("matches openapi.yaml with a revoked token", async () => {
  const app = await createTestRuntime({ isSignedIn: true });
  app.phone.api.revokeTokens();

  await callEveryOperation(app);

  expect(app.phone.api.requests.flatMap(findViolations)).toEqual([]);
});

it("matches openapi.yaml for the mails that an alert and a photo produce", async () => {
  const app = await createTestRuntime({
    isSignedIn: true,
    contacts: [CONTACTS.emailOnly],
    settings: { photoRecipients: ["sam@example.com"] },
  });

  app.engine.startAlert({ trigger: "button" });
  app.photoMail.sendPhoto(
    await app.services.photos.save({ uri: "file:///photo.jpg" }),
  );
  await jest.advanceTimersByTimeAsync(30_000);

  expect(app.phone.api.getSentMails()).toHaveLength(2);
  expect(app.phone.api.requests.flatMap(findViolations)).toEqual([]);
});

it("reports a field that openapi.yaml does not declare", () => {
  const violations = findViolations({
    route: "POST /auth/code",
    body: { email: TEST_LOGIN.email, locale: "fr" },
    response: { status: 204 },
  });

  expect(violations).toMatchObject([
    { violation: { params: { additionalProperty: "locale" } } },
  ]);
});
