import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createDeviceServices } from "./createDeviceServices";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: (name) =>
    name === "WayflareAndroid"
      ? {}
      : jest.requireActual("expo").requireNativeModule(name),
}));
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-contacts", () => ({ ContactField: {} }));
jest.mock("expo-contacts/legacy", () => ({}));
jest.mock("expo-notifications", () => ({}));

function listMembers(services) {
  return Object.entries(services)
    .flatMap(([serviceName, service]) =>
      Object.keys(service).map((name) => `${serviceName}.${name}`),
    )
    .sort();
}

it("has the same members as the fake services", () => {
  const { phone, ...fakeServices } = createFakeServices();

  expect(listMembers(createDeviceServices())).toEqual(
    listMembers(fakeServices),
  );
});
