import account from "./locales/en/account.json";
import alert from "./locales/en/alert.json";
import checkIn from "./locales/en/checkIn.json";
import common from "./locales/en/common.json";
import contacts from "./locales/en/contacts.json";
import countries from "./locales/en/countries.json";
import editor from "./locales/en/editor.json";
import home from "./locales/en/home.json";
import location from "./locales/en/location.json";
import message from "./locales/en/message.json";
import onboarding from "./locales/en/onboarding.json";
import photoMail from "./locales/en/photoMail.json";
import readiness from "./locales/en/readiness.json";
import settings from "./locales/en/settings.json";
import sound from "./locales/en/sound.json";
import time from "./locales/en/time.json";
import triggers from "./locales/en/triggers.json";

export const en = {
  account,
  alert,
  checkIn,
  common,
  contacts,
  countries,
  editor,
  home,
  location,
  message,
  onboarding,
  photoMail,
  readiness,
  settings,
  sound,
  time,
  triggers,
};
