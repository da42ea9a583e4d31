import { expect, test } from "./support/fixtures.js";

// Runs in the page. Returns an array that receives the page's text after each render.
function recordRenderedTexts() {
  const { body } = globalThis.document;
  const texts = [];
  const observer = new globalThis.MutationObserver(() => texts.push(body.textContent));
  observer.observe(body, { childList: true, subtree: true });
  return texts;
}

// A phone shows a screen's last render for the whole closing animation.
test("Flight Detail closes on deletion without saying that the flight isn't saved", async ({
  app,
  page,
}) => {
  await app.openDetail("onTime");
  const renderedTexts = await page.evaluateHandle(recordRenderedTexts);

  await app.getButton("Delete flight").click();
  await app.confirmDialog("Delete flight");

  await expect(app.getText("No flights yet")).toBeVisible();
  expect((await renderedTexts.jsonValue()).join()).not.toContain("This flight isn't saved");
});
