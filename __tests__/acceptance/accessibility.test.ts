import { seriousFaults } from '../support/accessibility';
import { openApp, PHONE, TABLET } from '../support/app';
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
    const app = await openApp({ colorScheme, viewport });
    const faults = [];
    try {
      await tour(app, async (screen) => {
        const found = [...(await seriousFaults(app.page)), ...(await app.page.evaluate(SMALL_TARGETS))];
        faults.push(...found.map((fault) => `${screen}: ${fault}`));
      });
      expect([...faults, ...app.pageErrors]).toEqual([]);
    } finally {
      await app.close();
    }
  },
  300_000,
);
