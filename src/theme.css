@import "tailwindcss" source(none);
@import "uniwind";

@theme {
  /* Native platforms take one font file for each family name. The names are the keys in fonts.js. */
  --font-display: "Fraunces_400Regular";
  --font-display-italic: "Fraunces_400Regular_Italic";
  --font-serif: "SourceSerif4_400Regular";
  --font-serif-italic: "SourceSerif4_400Regular_Italic";
  --font-sans: "Inter_400Regular";
  --font-sans-strong: "Inter_600SemiBold";
  --font-mono: "IBMPlexMono_500Medium";

  --text-label: 11px;
  --text-label--line-height: 16px;
  --text-caption: 13px;
  --text-caption--line-height: 19px;
  --text-body: 15px;
  --text-body--line-height: 21px;
  --text-prose: 16px;
  --text-prose--line-height: 24px;
  --text-heading: 22px;
  --text-heading--line-height: 28px;
  --text-title: 34px;
  --text-title--line-height: 42px;
  --text-hero: 56px;
  --text-hero--line-height: 64px;
  /* These have no line height: nested text inherits it, and iOS misaligns an input that has one. */
  --text-suffix: 13px;
  --text-unit: 22px;
  --text-input: 22px;

  --tracking-status: 1px;
  --tracking-label: 2px;

  --spacing: 4px;
  --spacing-gutter: 20px;
  --spacing-section: 24px;
  --spacing-target: 44px;
  --container-column: 480px;
  --breakpoint-regular: 375px;
  --radius-card: 14px;
  --shadow-card: 0 2px 10px #1915100d;
  --shadow-overlay: 0 8px 24px #00000040;
}

@layer theme {
  :root {
    @variant light {
      --color-paper: #f5f3ed;
      --color-card: #fcfbf7;
      --color-sheet: #ffffff;
      --color-ink: #191510;
      --color-muted: #655f56;
      --color-divider: #e0dcd2;
      --color-outline: #8c8578;
      --color-bronze: #7d5e32;
      --color-bronze-faint: #dcc9a6;
      --color-good: #47664f;
      --color-watch: #8f5800;
      --color-bad: #a3322a;
      --color-thumb: #ffffff;
      --color-scrim: #13110e80;
    }

    @variant dark {
      --color-paper: #13110e;
      --color-card: #1e1a15;
      --color-sheet: #27221b;
      --color-ink: #f0ebe1;
      --color-muted: #a9a091;
      --color-divider: #37312a;
      --color-outline: #7a7163;
      --color-bronze: #c6a068;
      --color-bronze-faint: #5c4a30;
      --color-good: #8baa8f;
      --color-watch: #e0a23c;
      --color-bad: #e58a7e;
      --color-thumb: #f0ebe1;
      --color-scrim: #000000a6;
    }
  }
}
