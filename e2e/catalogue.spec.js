const { expect, test } = require('@playwright/test');

const flow = require('./support/buildFlow');
const { publishTables } = require('./support/curator');

const { getControl, getVisibleText, openResult } = flow;

test('follows a published price and its restore without a reload', async ({ page, request }) => {
  await openResult(page, { tier: 'Raider' });
  await expect(getVisibleText(page, 'ASUS Prime OC Radeon RX 9070')).toBeVisible();

  const restoreVersion = await publishTables(request, {
    prices: [
      'part_id,price_gbp,checked_on,retailer_name,url',
      'asus-prime-oc-rx-9070,749.99,2026-10-27,Example Shop,https://shop.example/rx-9070',
    ].join('\n'),
  });
  try {
    await expect(getVisibleText(page, 'PowerColor Reaper Radeon RX 9070')).toBeVisible();
  } finally {
    await restoreVersion();
  }
  await expect(getVisibleText(page, 'ASUS Prime OC Radeon RX 9070')).toBeVisible();
});

test('keeps the cached catalogue when the response is malformed', async ({ page }) => {
  await page.goto('/');
  await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
  await page.route('**/catalogue*', (route) =>
    route.fulfill({ json: { version: 'x', parts: [] } }),
  );

  for (let reloadCount = 0; reloadCount < 2; reloadCount += 1) {
    await Promise.all([page.waitForResponse('**/catalogue*'), page.reload()]);
    await expect(getControl(page, 'checkbox', 'Fortnite')).toBeVisible();
  }
});
