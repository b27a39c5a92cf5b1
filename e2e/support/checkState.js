const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
};
// Long enough for the transitions that JavaScript drives, which `getAnimations` does not list.
const TRANSITION_WAIT_MS = 600;

async function captureScreenshots(page, name, subject) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await subject?.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    await page.screenshot({ path: `screenshots/${viewportName}/${name}.png` });
  }
  await page.setViewportSize(VIEWPORTS.phone);
}

async function expectNoAccessibilityViolations(page, name) {
  await page.waitForTimeout(TRANSITION_WAIT_MS);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(summaries, `accessibility violations in ${name}`).toEqual([]);
}

/**
 * Runs axe on the state that `page` shows. The `screenshots` project captures it at each viewport
 * instead, scrolled to the `subject` locator if one is given.
 */
async function checkState(page, name, subject) {
  await page.evaluate(() => document.fonts.ready);
  if (test.info().project.name === 'screenshots') await captureScreenshots(page, name, subject);
  else await expectNoAccessibilityViolations(page, name);
}

module.exports = { checkState };
