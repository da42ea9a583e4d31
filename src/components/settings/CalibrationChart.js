import { clsx } from "clsx";
import { View } from "react-native";

import { describeBand } from "../../format/trackRecord";
import { AppText } from "../ui/AppText";

function BandColumn({ band, isHighlighted }) {
  const tone = isHighlighted ? "ink" : "muted";
  return (
    <View className="flex-1 items-center gap-1">
      <AppText variant="axis" tone={tone}>
        {Math.round(band.onTimePercent)}
      </AppText>
      <View className="h-28 w-full max-w-10 px-0.75">
        <View className="flex-1 justify-end overflow-hidden rounded-sm bg-paper">
          <View
            className={isHighlighted ? "bg-bronze" : "bg-bronze-faint"}
            style={{ height: `${band.onTimePercent}%` }}
          />
        </View>
        <View
          className="absolute inset-x-px -mb-px h-0.5 rounded-full bg-ink"
          style={{ bottom: `${band.forecastPercent}%` }}
        />
      </View>
      <AppText variant="axis" tone={tone}>
        {Math.round(band.forecastPercent)}
      </AppText>
    </View>
  );
}

function LegendEntry({ label, swatchClassName }) {
  return (
    <View className="flex-row items-center gap-2">
      <View className={clsx("w-3 rounded-xs", swatchClassName)} />
      <AppText variant="caption" className="shrink">
        {label}
      </AppText>
    </View>
  );
}

/** One column for each band: a bar for the share that arrived on time, and a tick at the forecast. */
export function CalibrationChart({ bands, highlightedBand }) {
  return (
    <View accessible role="img" aria-label={bands.map(describeBand).join(" ")} className="gap-1.5">
      <LegendEntry label="Arrived on time, %" swatchClassName="h-3 bg-bronze" />
      <View className="flex-row">
        {bands.map((band) => (
          <BandColumn
            key={band.forecastPercent}
            band={band}
            isHighlighted={band === highlightedBand}
          />
        ))}
      </View>
      <LegendEntry label="Chocks said, %" swatchClassName="h-0.5 bg-ink" />
    </View>
  );
}
