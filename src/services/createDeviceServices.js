import { background } from "./background";
import { camera } from "./camera";
import { device } from "./device";
import { haptics } from "./haptics";
import { lifecycle } from "./lifecycle";
import { location } from "./location";
import { map } from "./map";
import { network } from "./network";
import { notifications } from "./notifications";
import { permissions } from "./permissions";
import { phoneBook } from "./phoneBook";
import { photos } from "./photos";
import { powerButton } from "./powerButton";
import { purchases } from "./purchases";
import { remoteSiren } from "./remoteSiren";
import { restrictions } from "./restrictions";
import { screen } from "./screen";
import { secureStorage } from "./secureStorage";
import { server } from "./server";
import { sharing } from "./sharing";
import { sms } from "./sms";
import { sound } from "./sound";
import { storage } from "./storage";
import { telephony } from "./telephony";

/** Returns the services of a real phone, as described in README.md. */
export function createDeviceServices() {
  return {
    background,
    camera,
    device,
    haptics,
    lifecycle,
    location,
    map,
    network,
    notifications,
    permissions,
    phoneBook,
    photos,
    powerButton,
    purchases,
    remoteSiren,
    restrictions,
    screen,
    secureStorage,
    server,
    sharing,
    sms,
    sound,
    storage,
    telephony,
  };
}
