import { Section } from "./controls";

const LAST_ACTION_LABELS = {
  dialledNumbers: "Last number dialled",
  sharedTexts: "Last text shared",
  copiedTexts: "Last text copied",
  openedUrls: "Last link opened",
  openedSettings: "Last system settings opened",
};

export function ActivityLog({ state }) {
  const lastActions = Object.entries(LAST_ACTION_LABELS).filter(
    ([key]) => state[key].length > 0,
  );
  return (
    <Section title={`Texts sent (${state.sentTexts.length})`}>
      <ul data-empty-text="No text has left the phone.">
        {state.sentTexts.toReversed().map((sentText, index) => (
          <li key={index}>
            <strong>{sentText.phone}</strong>
            <small>
              {new Date(sentText.atMs).toLocaleTimeString()} ·{" "}
              {sentText.partCount} SMS
            </small>
            <p>{sentText.text}</p>
          </li>
        ))}
      </ul>
      {lastActions.map(([key, label]) => (
        <p key={key}>
          {label}: <strong>{state[key].at(-1)}</strong>
        </p>
      ))}
    </Section>
  );
}
