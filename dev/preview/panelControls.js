export const PanelSection = ({title, value, children}) => (
  <section>
    <h2>
      {title}
      <span>{value}</span>
    </h2>
    {children}
  </section>
);

export const PanelCheckbox = ({label, value, onChange}) => (
  <label>
    {label}
    <input
      type="checkbox"
      checked={value}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

export const PanelSelect = ({label, options, value, onChange}) => (
  <label>
    {label}
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(event.target.value)}
    >
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
