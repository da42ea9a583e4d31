import { getDestinationName, getOriginName } from "@chocks/core/airportNames";
import { View } from "react-native";

import { formatEnumValue } from "../../format/text";
import { formatAge } from "../../format/times";
import { formatPrecipitation, formatVisibility, formatWind } from "../../format/weather";
import { useNow } from "../../state/hooks/useNow";
import { usePreferences } from "../../state/hooks/usePreferences";
import { AppText } from "../ui/AppText";
import { Card, Divider } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { Section } from "../ui/Section";
import { SplitRow } from "../ui/SplitRow";

const CHIP_BY_IMPACT = {
  none: { label: "No impact", tone: "good" },
  minor: { label: "Minor impact", tone: "muted" },
  moderate: { label: "Moderate impact", tone: "watch" },
  severe: { label: "Severe impact", tone: "bad" },
};

function Measurement({ label, value }) {
  return (
    <View accessible className="w-1/2 pr-2">
      <AppText variant="caption">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

function Conditions({ weather, eventName }) {
  const now = useNow();
  const { units } = usePreferences().preferences;
  const age = formatAge(weather.observedAt, now);

  return (
    <>
      {weather.note ? <AppText variant="reason">{weather.note}</AppText> : null}
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        <Measurement label="Wind" value={formatWind(weather, units)} />
        <Measurement label="Visibility" value={formatVisibility(weather.visibilityM, units)} />
        <Measurement label="Precipitation" value={formatPrecipitation(weather)} />
        <Measurement label="Icing risk" value={formatEnumValue(weather.icingRisk)} />
      </View>
      <AppText variant="caption">
        {weather.basis === "forecast"
          ? `Forecast for ${eventName}, issued ${age}`
          : `Observed ${age}`}
      </AppText>
    </>
  );
}

function AirportWeatherCard({ cityName, eventName, weather }) {
  return (
    <Card>
      <SplitRow>
        <AppText variant="heading" headingLevel={3}>
          {cityName}
        </AppText>
        {weather && <Chip {...CHIP_BY_IMPACT[weather.impact]} />}
      </SplitRow>
      {weather ? (
        <Conditions weather={weather} eventName={eventName} />
      ) : (
        <AppText variant="reason">No forecast yet</AppText>
      )}
    </Card>
  );
}

export function WeatherCards({ report: { leg, weather } }) {
  return (
    <Section title="Weather">
      <AirportWeatherCard
        cityName={getOriginName(leg)}
        eventName="departure"
        weather={weather.origin}
      />
      <AirportWeatherCard
        cityName={getDestinationName(leg)}
        eventName="arrival"
        weather={weather.destination}
      />
    </Section>
  );
}
