import { seriousFaults } from '../support/accessibility';
import { PHONE, TABLET } from '../support/app';
import { tour } from '../support/tour';

/** Links inside running text are exempt, as in WCAG. */
const SMALL_TARGETS = `[...document.querySelectorAll(':is([role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], button, input)')]
  .map((control) => [control, control.getBoundingClientRect()])
  .filter(([control, box]) => control.checkVisibility() && box.width > 0 && Math.min(box.width, box.height) < 43.5)
  .map(([control]) => 'under 44 points: ' + (control.ariaLabel ?? control.textContent))`;

test.each([
  ['light', 'phone', PHONE],
  ['dark', 'tablet', TABLET],
])(
  'no screen has a serious accessibility fault or a small target, %s on a %s',
  async (colorScheme, _, viewport) => {
    const faults = [];
    await tour({ colorScheme, viewport }, async (screen, { page, pageErrors }) => {
      const found = [...(await seriousFaults(page)), ...(await page.evaluate(SMALL_TARGETS)), ...pageErrors.splice(0)];
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  },
  300_000,
);
