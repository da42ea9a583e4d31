import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { AppText } from "./AppText";

/** A choice of one of `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-divider bg-card p-0.75"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              "min-h-target min-w-target grow items-center justify-center rounded-xl border px-2 active:opacity-60",
              isSelected ? "border-bronze bg-sheet" : "border-transparent",
            )}
          >
            <AppText variant="captionStrong" tone={isSelected ? "ink" : "muted"}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
