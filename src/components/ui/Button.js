import { clsx } from "clsx";
import { Pressable } from "react-native";

import { AppText } from "./AppText";
import { Spinner } from "./Spinner";

const VARIANTS = {
  primary: { classes: "bg-ink", tone: "paper" },
  secondary: { classes: "border border-outline", tone: "ink" },
  destructive: { classes: "bg-bad", tone: "paper" },
};

export function Button({ label, variant = "primary", isBusy = false, disabled = false, onPress }) {
  const { classes, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={clsx(
        "min-h-13 flex-row items-center justify-center gap-2 rounded-full px-8 py-3 active:opacity-70",
        classes,
        disabled && "opacity-40",
      )}
    >
      {isBusy && <Spinner tone={tone} />}
      <AppText variant="strong" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
