export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({ label, isOn, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` maps each label to a JSON value. */
export function Select({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={(event) => onChange(JSON.parse(event.target.value))}
      >
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A control for one key of the phone's state: a list with `options`, otherwise a switch. */
export function PhoneControl({ phone, name, label, options }) {
  const value = phone.getState()[name];
  const onChange = (nextValue) => phone.setState({ [name]: nextValue });
  return options ? (
    <Select label={label} options={options} value={value} onChange={onChange} />
  ) : (
    <Toggle label={label} isOn={value} onChange={onChange} />
  );
}
