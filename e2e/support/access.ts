import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const CONTROLS =
  'button, input, textarea, a, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';

/** No serious axe violation, and no control under 44 px. Needs a clock that runs. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect(serious, `axe on ${page.url()}`).toEqual([]);

  const small = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return Math.round(Math.min(width, height)) < 44;
      })
      .map((control) => control.getAttribute('aria-label') ?? control.textContent),
  );
  expect(small, `small controls on ${page.url()}`).toEqual([]);
}
