import { BOOT_STATE } from "../../fakes/phone/initialState";
import { CONTACTS, PHONE_BOOK_ENTRIES } from "../../sampleData";
import { createPhoneState } from "../../testing/createPhoneState";
import { loadPreview } from "../savedPreview";
import { PhoneControl, Section, Select } from "./controls";

const LOCALES = {
  English: [{ languageCode: "en", regionCode: "FR" }],
  French: [{ languageCode: "fr", regionCode: "FR" }],
};

const FONT_SCALES = { "100%": 1, "130%": 1.3, "200%": 2 };

const PICKED_ENTRIES = {
  "One number": PHONE_BOOK_ENTRIES.oneNumber,
  "Several numbers": PHONE_BOOK_ENTRIES.severalNumbers,
  "Name only": PHONE_BOOK_ENTRIES.nameOnly,
  Cancelled: null,
};

export function DeviceSection({ phone, state, restartApp }) {
  const restartWith = (phoneState) => restartApp({ phoneState });

  function loadSampleData() {
    const contacts = Object.values(CONTACTS);
    restartWith({
      ...createPhoneState({ contacts, settings: { userName: "Alex" } }),
      permissions: {},
    });
  }

  return (
    <Section title="Phone">
      <div className="buttons">
        <button onClick={() => restartApp()}>Restart app</button>
        <button onClick={() => restartWith(BOOT_STATE)}>Reboot</button>
        <button onClick={loadSampleData}>Load sample data</button>
        <button onClick={() => restartApp(null)}>Reset</button>
      </div>
      <Select
        label="Model"
        options={{ Android: "android", iPhone: "ios" }}
        value={state.platform}
        onChange={(platform) => restartWith({ ...BOOT_STATE, platform })}
      />
      <Select
        label="Language"
        options={LOCALES}
        value={state.locales}
        onChange={(locales) => restartWith({ locales })}
      />
      <Select
        label="Text size"
        options={FONT_SCALES}
        value={loadPreview().fontScale}
        onChange={(fontScale) => restartApp({ fontScale })}
      />
      <PhoneControl phone={phone} name="hasSignal" label="Mobile signal" />
      <PhoneControl phone={phone} name="isOnline" label="Internet" />
      <PhoneControl
        phone={phone}
        name="isForeground"
        label="App in the foreground"
      />
      <PhoneControl
        phone={phone}
        name="hasStorageWriteFailure"
        label="Storage full"
      />
      <PhoneControl
        phone={phone}
        name="phoneBookEntry"
        label="Phone book pick"
        options={PICKED_ENTRIES}
      />
      <PhoneControl
        phone={phone}
        name="purchaseResult"
        label="Purchase"
        options={{
          Succeeds: "purchased",
          Cancelled: "cancelled",
          Fails: "error",
        }}
      />
    </Section>
  );
}
