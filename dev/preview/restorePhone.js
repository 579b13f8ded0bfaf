import { SESSION_TOKEN_KEY } from "~/network/sessionTokenKey";

import { TEST_LOGIN } from "../fakes/api";
import { createFakePhone } from "../fakes/phone/createFakePhone";
import { INITIAL_STATE, PROCESS_STATE } from "../fakes/phone/initialState";
import { savePreview } from "./savedPreview";

/** Creates the phone from its saved state, and saves every later change. */
export function restorePhone({ backend, apiSwitches, phoneState }) {
  const knownEntries = Object.entries(phoneState).filter(
    ([key]) => key in INITIAL_STATE,
  );
  const phone = createFakePhone({
    ...Object.fromEntries(knownEntries),
    ...PROCESS_STATE,
    isForeground: true,
  });
  phone.store.subscribe((state) => savePreview({ phoneState: state }));

  // The fake API forgets the tokens that it issued before the page was reloaded.
  if (backend === "fake" && phone.getState().secureStorage[SESSION_TOKEN_KEY]) {
    phone.setState({
      secureStorage: { [SESSION_TOKEN_KEY]: TEST_LOGIN.token },
    });
  }

  const { setSwitches, getSwitches } = phone.api;
  setSwitches(apiSwitches);
  phone.api.setSwitches = (changes) => {
    setSwitches(changes);
    savePreview({ apiSwitches: getSwitches() });
  };
  return phone;
}
