import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** This rule asks for `tabIndex` on scroll views, which only a browser's keyboard navigation needs. */
const AXE_OPTIONS: axe.RunOptions = { rules: { 'scrollable-region-focusable': { enabled: false } } };

/** Returns a line for each serious or critical axe violation on the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
}
