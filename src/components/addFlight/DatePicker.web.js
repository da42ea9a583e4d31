import { useColorScheme } from "react-native";

/** The browser's date input. The community date picker does not support the web. */
export function DatePicker({ label, value, minDate, maxDate, onChange }) {
  const colorScheme = useColorScheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      className="min-h-14 w-full rounded-card border border-outline bg-sheet px-4 font-sans text-body text-ink"
      style={{ colorScheme }}
    />
  );
}
