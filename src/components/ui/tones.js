// Tailwind generates only the class names that appear whole in the source.
export const TONE_CLASSES = {
  ink: { text: "text-ink", background: "bg-ink", border: "border-ink" },
  paper: { text: "text-paper", background: "bg-paper", border: "border-paper" },
  muted: { text: "text-muted", background: "bg-muted", border: "border-muted" },
  bronze: { text: "text-bronze", background: "bg-bronze", border: "border-bronze" },
  good: { text: "text-good", background: "bg-good", border: "border-good" },
  watch: { text: "text-watch", background: "bg-watch", border: "border-watch" },
  bad: { text: "text-bad", background: "bg-bad", border: "border-bad" },
};
