import { PhoneControl, Section } from "./controls";

const OUTCOMES = {
  Sent: "sent",
  Delivered: "delivered",
  "No service": "noService",
  Rejected: "rejected",
  Unknown: "unknown",
  "One part fails": "partial",
  "No report": "noReport",
};

const COMPOSER_RESULTS = {
  Sent: "sent",
  Cancelled: "cancelled",
  Unknown: "unknown",
  Fails: "error",
  "Stays open": "open",
};

export function SmsSection({ phone }) {
  return (
    <Section title="SMS">
      <PhoneControl
        phone={phone}
        name="smsOutcome"
        label="Outcome"
        options={OUTCOMES}
      />
      <PhoneControl
        phone={phone}
        name="composerResult"
        label="Composer"
        options={COMPOSER_RESULTS}
      />
      <PhoneControl
        phone={phone}
        name="simCount"
        label="SIM cards"
        options={{ None: 0, One: 1, Two: 2 }}
      />
    </Section>
  );
}
