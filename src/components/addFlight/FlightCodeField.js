import { parseFlightCode } from "@chocks/core/flightCode";
import { clsx } from "clsx";
import { useController } from "react-hook-form";
import { TextInput } from "react-native";

import { useThemeColor } from "../../hooks/useThemeColor";
import { FormField } from "./FormField";

const LABEL = "Flight number";
const HINT = "The airline code and number on your ticket.";
const ERROR_MESSAGE = { title: "Enter a flight number like UA 1542", detail: HINT };

export function FlightCodeField({ control, onEdit, onSubmit }) {
  const placeholderColor = useThemeColor("muted");
  const cursorColor = useThemeColor("bronze");
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: "flightCode",
    rules: { validate: (text) => parseFlightCode(text) !== null, onChange: onEdit },
  });

  return (
    <FormField label={LABEL} hint={HINT} errorMessage={error && ERROR_MESSAGE}>
      <TextInput
        ref={ref}
        aria-label={LABEL}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        placeholder="e.g. UA 1542"
        placeholderTextColor={placeholderColor}
        cursorColor={cursorColor}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        className={clsx(
          "min-h-14 rounded-card border bg-sheet px-4 py-2 font-mono text-input text-ink",
          error
            ? "border-bad web:outline-bad"
            : "border-outline focus:border-bronze web:outline-bronze",
        )}
      />
    </FormField>
  );
}
