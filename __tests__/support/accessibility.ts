import AxeBuilder from '@axe-core/playwright';

/** What axe finds serious or critical on the page as it stands, each as a line that names the element. */
export async function seriousFaults(page) {
  // A dialog that is still fading in would fail on contrast.
  await page.waitForFunction(
    'document.getAnimations().every((one) => one.playState !== "running" || one.effect.getTiming().iterations > 1)',
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}
