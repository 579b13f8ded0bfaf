import { createFakeBackground } from "./background";
import { createFakeDevice } from "./device";
import { createFakeHaptics } from "./haptics";
import { createFakeLifecycle } from "./lifecycle";
import { createFakeLocation } from "./location";
import { createFakeNetwork } from "./network";
import { createFakeNotifications } from "./notifications";
import { createFakePermissions } from "./permissions";
import { createFakePhone } from "./phone/createFakePhone";
import { createFakePhoneBook } from "./phoneBook";
import { createFakePowerButton } from "./powerButton";
import { createFakePurchases } from "./purchases";
import { createFakeRemoteSiren } from "./remoteSiren";
import { createFakeRestrictions } from "./restrictions";
import { createFakeScreen } from "./screen";
import { createFakeSharing } from "./sharing";
import { createFakeSms } from "./sms";
import { createFakeSound } from "./sound";
import { createFakeSecureStorage, createFakeStorage } from "./storage";
import { createFakeTelephony } from "./telephony";

const EmptyView = () => null;

const SERVICE_FACTORIES = {
  background: createFakeBackground,
  device: createFakeDevice,
  haptics: createFakeHaptics,
  lifecycle: createFakeLifecycle,
  location: createFakeLocation,
  network: createFakeNetwork,
  notifications: createFakeNotifications,
  permissions: createFakePermissions,
  phoneBook: createFakePhoneBook,
  powerButton: createFakePowerButton,
  purchases: createFakePurchases,
  remoteSiren: createFakeRemoteSiren,
  restrictions: createFakeRestrictions,
  screen: createFakeScreen,
  secureStorage: createFakeSecureStorage,
  sharing: createFakeSharing,
  sms: createFakeSms,
  sound: createFakeSound,
  storage: createFakeStorage,
  telephony: createFakeTelephony,
};

function createPhotosService(phone, appProcess) {
  const { save, getUri, createUploadPart, share, remove } = phone.photos;
  const photos = { save, getUri, createUploadPart, share, remove };
  return appProcess.guardService(photos);
}

/**
 * Starts a process on `phone`, ending the previous one, and returns its services
 * together with `phone`. Without `phone`, the other options are the state of a new
 * one. The views are arguments so that this module loads without React Native.
 */
export function createFakeServices({
  phone: existingPhone,
  CameraView = EmptyView,
  MapView = EmptyView,
  server,
  ...phoneState
} = {}) {
  const phone = existingPhone ?? createFakePhone(phoneState);
  const appProcess = phone.startProcess();
  const services = Object.entries(SERVICE_FACTORIES).map(([name, create]) => [
    name,
    appProcess.guardService(create(phone, appProcess)),
  ]);
  return {
    ...Object.fromEntries(services),
    camera: { CameraView },
    map: { MapView },
    photos: createPhotosService(phone, appProcess),
    server: appProcess.guardService(
      server ?? {
        baseUrl: "https://api.example.com",
        adapter: phone.api.adapter,
      },
    ),
    phone,
  };
}
