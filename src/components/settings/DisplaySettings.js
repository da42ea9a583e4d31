import { usePreferences } from "../../state/hooks/usePreferences";
import { Section } from "../ui/Section";
import { SegmentedControl } from "../ui/SegmentedControl";

const CHOICES = [
  {
    preferenceKey: "timeMode",
    title: "Time display",
    options: [
      { value: "local", label: "Airport time" },
      { value: "device", label: "Device time" },
    ],
  },
  {
    preferenceKey: "units",
    title: "Units",
    options: [
      { value: "kt_mi", label: "kt and mi" },
      { value: "kmh_km", label: "km/h and km" },
    ],
  },
];

export function DisplaySettings() {
  const { preferences, setPreference } = usePreferences();
  return CHOICES.map(({ preferenceKey, title, options }) => (
    <Section key={preferenceKey} title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={preferences[preferenceKey]}
        onChange={(value) => setPreference(preferenceKey, value)}
      />
    </Section>
  ));
}
