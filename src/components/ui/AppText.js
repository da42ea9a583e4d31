import { clsx } from "clsx";
import { Text } from "react-native";

import { TONE_CLASSES } from "./tones";

const DEFAULT_MAX_SCALE = 2;

// Display sizes scale less than body sizes with the system's text size, as in iOS Dynamic Type.
const VARIANTS = {
  hero: { classes: "font-display text-hero", tone: "ink", maxScale: 1 },
  title: { classes: "font-display text-title", tone: "ink", maxScale: 1.3 },
  heading: { classes: "font-display text-heading", tone: "ink", maxScale: 1.6 },
  prose: { classes: "font-serif text-prose", tone: "ink" },
  reason: { classes: "font-serif-italic text-prose", tone: "muted" },
  body: { classes: "font-sans text-body", tone: "ink" },
  strong: { classes: "font-sans-strong text-body", tone: "ink" },
  caption: { classes: "font-sans text-caption", tone: "muted" },
  captionStrong: { classes: "font-sans-strong text-caption", tone: "ink" },
  axis: { classes: "font-sans text-label", tone: "muted", maxScale: 1.15 },
  label: { classes: "font-sans-strong text-label uppercase tracking-label", tone: "bronze" },
  status: { classes: "font-sans-strong text-label uppercase tracking-status", tone: "muted" },
  codeLarge: { classes: "font-mono text-heading", tone: "ink", maxScale: 1.6 },
  code: { classes: "font-mono text-body", tone: "ink" },
  codeSmall: { classes: "font-mono text-caption", tone: "ink" },
};

/** All text in the app. `tone` overrides the variant's colour; `headingLevel` makes it a heading. */
export function AppText({ variant = "body", tone, headingLevel, className, ...textProps }) {
  const { classes, tone: defaultTone, maxScale = DEFAULT_MAX_SCALE } = VARIANTS[variant];
  return (
    <Text
      className={clsx(
        "min-w-0 max-w-full",
        classes,
        TONE_CLASSES[tone ?? defaultTone].text,
        className,
      )}
      maxFontSizeMultiplier={maxScale}
      role={headingLevel ? "heading" : undefined}
      aria-level={headingLevel}
      {...textProps}
    />
  );
}
