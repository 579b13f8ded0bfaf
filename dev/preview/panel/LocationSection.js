import { POSITIONS } from "../../sampleData";
import { PhoneControl, Section } from "./controls";

const POSITION_OPTIONS = {
  Lyon: POSITIONS.lyon,
  Tokyo: POSITIONS.tokyo,
  "New York": POSITIONS.newYork,
  "Rio de Janeiro": POSITIONS.rio,
  "Vienna (coarse)": POSITIONS.vienna,
  "Atlantic Ocean": POSITIONS.atlantic,
  "No reception": null,
};

const COUNTRIES = {
  France: "FR",
  Japan: "JP",
  "United States": "US",
  Brazil: "BR",
  Austria: "AT",
  Unknown: null,
};

export function LocationSection({ phone }) {
  return (
    <Section title="Location">
      <PhoneControl
        phone={phone}
        name="position"
        label="Position"
        options={POSITION_OPTIONS}
      />
      <PhoneControl
        phone={phone}
        name="networkCountryCode"
        label="Network country"
        options={COUNTRIES}
      />
      <PhoneControl
        phone={phone}
        name="simCountryCode"
        label="SIM country"
        options={COUNTRIES}
      />
      <PhoneControl
        phone={phone}
        name="isLocationServiceEnabled"
        label="Location switch"
      />
      <PhoneControl phone={phone} name="isGpsHung" label="GPS never answers" />
    </Section>
  );
}
