import { PhoneControl, Section, Select, Toggle } from "./controls";

const PERMISSION_LABELS = {
  sendSms: "Send SMS",
  location: "Location",
  backgroundLocation: "Background location",
  notifications: "Notifications",
  receiveSms: "Receive SMS",
  camera: "Camera",
  contacts: "Contacts",
};

const RESTRICTION_LABELS = {
  battery: "Battery use restricted",
  exactAlarms: "Exact alarms refused",
  autoRevoke: "Unused permissions removed",
};

const ANSWERS = { Granted: "granted", Denied: "denied", Blocked: "blocked" };

export function PermissionsSection({ phone, state }) {
  // The user leaves the app to change a system setting, and the app reads it on return.
  function changeSystemSettings(changes) {
    phone.setState({ ...changes, isForeground: false });
    phone.setState({ isForeground: state.isForeground });
  }

  return (
    <Section title="Permissions">
      <PhoneControl
        phone={phone}
        name="permissionAnswer"
        label="Answer to a prompt"
        options={ANSWERS}
      />
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <Select
          key={name}
          label={label}
          options={{ "Not asked": "undetermined", ...ANSWERS }}
          value={state.permissions[name]}
          onChange={(status) =>
            changeSystemSettings({ permissions: { [name]: status } })
          }
        />
      ))}
      {Object.entries(RESTRICTION_LABELS).map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          isOn={state.restrictions[name]}
          onChange={(isOn) =>
            changeSystemSettings({ restrictions: { [name]: isOn } })
          }
        />
      ))}
    </Section>
  );
}
