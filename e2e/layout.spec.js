import { expect, test } from "./support/fixtures.js";
import { SCREEN_STATES } from "./support/screenStates.js";

const MIN_TARGET_SIZE = 44;

/** Runs in the page. Returns each visible text that extends past the side of one of its ancestors. */
function findOverflowingTexts() {
  const TOLERANCE_PX = 1;

  function getWordRects(textNode) {
    return [...textNode.data.matchAll(/\S+/g)].flatMap((word) => {
      const range = document.createRange();
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      return [...range.getClientRects()];
    });
  }

  function isOutsideAncestor(wordRect, element) {
    if (element === null) return false;
    const { left, right, width } = element.getBoundingClientRect();
    const isOutside = wordRect.left < left - TOLERANCE_PX || wordRect.right > right + TOLERANCE_PX;
    return (width > 0 && isOutside) || isOutsideAncestor(wordRect, element.parentElement);
  }

  return [...document.body.querySelectorAll("*")]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE)
    .filter((node) =>
      getWordRects(node).some((rect) => isOutsideAncestor(rect, node.parentElement)),
    )
    .map((node) => node.data);
}

/** Runs in the page. Returns the name of each of `controls` that is smaller than `minSize`. */
function findSmallTargets(controls, minSize) {
  return controls
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => control.ariaLabel ?? control.textContent);
}

test.describe("at 320 points wide", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const { name, openState } of SCREEN_STATES) {
    test(`text and touch targets fit: ${name}`, async ({ page, app, standInApi }) => {
      await openState({ app, standInApi });
      const controls = page
        .locator("[role=button], [role=link], [role=radio], [role=tab], input:not([role=switch])")
        .filter({ visible: true });

      expect(await page.evaluate(findOverflowingTexts)).toEqual([]);
      expect(await controls.evaluateAll(findSmallTargets, MIN_TARGET_SIZE)).toEqual([]);
    });
  }
});

test("the overflow check detects text that cannot wrap", async ({ page, app }) => {
  await app.open();
  const message = app.getText(/^Add one to see its odds/);

  await message.evaluate((element) => element.style.setProperty("white-space", "nowrap"));

  expect(await page.evaluate(findOverflowingTexts)).toEqual([await message.textContent()]);
});

test("a wide window shows the app as a centred column", async ({ page, app }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await app.open();

  expect(await page.getByRole("main").boundingBox()).toMatchObject({ x: 400, width: 480 });
});
