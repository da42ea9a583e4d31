import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/fixtures.js";
import { SCREEN_STATES } from "./support/screenStates.js";

const PAPER_COLOR_BY_SCHEME = { light: "rgb(245, 243, 237)", dark: "rgb(19, 17, 14)" };

// axe measures contrast at the current opacity, so no entrance motion may be in progress.
test.use({ contextOptions: { reducedMotion: "reduce" } });

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const { name, openState } of SCREEN_STATES) {
  test(`axe finds no violation in either theme: ${name}`, async ({ page, app, standInApi }) => {
    await openState({ app, standInApi });
    const pageBackground = page.locator(":has(> main)");

    for (const [colorScheme, paperColor] of Object.entries(PAPER_COLOR_BY_SCHEME)) {
      await page.emulateMedia({ colorScheme });
      await expect(pageBackground).toHaveCSS("background-color", paperColor);

      expect(await findViolations(page), `${colorScheme} theme`).toEqual([]);
    }
  });
}
