import { DEFAULT_SIREN_KEYWORD } from "~/stores/schemas";

import { CONTACTS } from "../../sampleData";
import { Section } from "./controls";

export function EventsSection({ phone }) {
  function receiveText(event) {
    event.preventDefault();
    phone.receiveText(Object.fromEntries(new FormData(event.target)));
  }

  return (
    <Section title="Outside the app">
      <div className="buttons">
        <button onClick={() => phone.pressPowerButton(1)}>Press power</button>
        <button onClick={() => phone.pressPowerButton(5)}>
          Press power 5 times
        </button>
      </div>
      <form onSubmit={receiveText}>
        <label>
          Sender
          <input name="phone" defaultValue={CONTACTS.smsOnly.phone} />
        </label>
        <label>
          Text
          <input
            name="text"
            defaultValue={`I need help. ${DEFAULT_SIREN_KEYWORD}`}
          />
        </label>
        <button>Receive this text</button>
      </form>
    </Section>
  );
}
