import account from "./locales/fr/account.json";
import alert from "./locales/fr/alert.json";
import checkIn from "./locales/fr/checkIn.json";
import common from "./locales/fr/common.json";
import contacts from "./locales/fr/contacts.json";
import countries from "./locales/fr/countries.json";
import editor from "./locales/fr/editor.json";
import home from "./locales/fr/home.json";
import location from "./locales/fr/location.json";
import message from "./locales/fr/message.json";
import onboarding from "./locales/fr/onboarding.json";
import photoMail from "./locales/fr/photoMail.json";
import readiness from "./locales/fr/readiness.json";
import settings from "./locales/fr/settings.json";
import sound from "./locales/fr/sound.json";
import time from "./locales/fr/time.json";
import triggers from "./locales/fr/triggers.json";

export const fr = {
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
