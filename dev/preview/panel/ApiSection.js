import { useReducer } from "react";

import { TEST_LOGIN } from "../../fakes/api";
import { loadPreview } from "../savedPreview";
import { Section, Select } from "./controls";

const MODES = {
  Normal: "normal",
  503: "unavailable",
  Unreachable: "offline",
  "No answer": "hang",
};

const DELAYS_MS = { None: 0, "2 s": 2000, "8 s": 8000 };

export function ApiSection({ phone, restartApp }) {
  const [, forceRender] = useReducer((count) => count + 1, 0);
  const { backend } = loadPreview();
  const switches = phone.api.getSwitches();

  function setSwitches(changes) {
    phone.api.setSwitches(changes);
    forceRender();
  }

  return (
    <Section title="Server">
      <Select
        label="API"
        options={{ Django: "real", Fake: "fake" }}
        value={backend}
        onChange={(value) => restartApp({ backend: value })}
      />
      {backend === "fake" && (
        <>
          <Select
            label="Responses"
            options={MODES}
            value={switches.mode}
            onChange={(mode) => setSwitches({ mode })}
          />
          <Select
            label="Delay"
            options={DELAYS_MS}
            value={switches.delayMs}
            onChange={(delayMs) => setSwitches({ delayMs })}
          />
          <p>The sign-in code is {TEST_LOGIN.code}.</p>
        </>
      )}
    </Section>
  );
}
