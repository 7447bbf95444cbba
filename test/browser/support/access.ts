import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS =
  'a, button, input, select, [role=button], [role=checkbox], [role=radio], [role=slider]';

function smallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
    );
}

async function seriousFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Waits for a text that the finished screen shows, then checks the screen in dark and light. */
export async function expectAccessible(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const faults = await smallControls(page);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    faults.push(...(await seriousFaults(page)));
  }
  expect.soft(faults, `On the screen with "${text}"`).toEqual([]);
}
