import { Section } from "./controls";

function Notification({ title, body, actionLabel, onAction }) {
  return (
    <li>
      <strong>{title}</strong>
      <p>{body}</p>
      {actionLabel && <button onClick={() => onAction()}>{actionLabel}</button>}
    </li>
  );
}

export function NotificationsSection({ phone, state }) {
  const { serviceStatus, sosNotification, playingSound } = state;
  const notifications = [
    serviceStatus && {
      ...serviceStatus,
      actionLabel: serviceStatus.cancelAction?.label,
      onAction: phone.tapCancelAction,
    },
    playingSound && {
      title: `Playing the ${playingSound}`,
      actionLabel: "Stop",
      onAction: () => phone.setState({ playingSound: null }),
    },
    sosNotification && { ...sosNotification, onAction: phone.tapSosAction },
    state.shownReminders.at(-1),
  ].filter(Boolean);

  return (
    <Section title="Notifications">
      <ul data-empty-text="No notifications.">
        {notifications.map((notification, index) => (
          <Notification key={index} {...notification} />
        ))}
      </ul>
    </Section>
  );
}
