import AxeBuilder from '@axe-core/playwright';

/** Returns the serious and critical violations that axe-core finds. */
export async function findSeriousViolations(page) {
  // Contrast is measured wrongly while a dialog or a message fades in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity),
  );
  // The pages have no frames, and the legacy mode does not open a second page for each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}

/** Returns the visible lines, labels and placeholders that match `rawKeyPattern`. */
async function findRawKeys(page, rawKeyPattern) {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split(/[\n\t]/),
    ...['aria-label', 'placeholder', 'title'].flatMap((name) =>
      [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
    ),
  ]);
  return texts.filter((text) => rawKeyPattern.test(text.trim()));
}

/** Runs in the page. Returns the texts that leave the window or their own box, other than by scrolling or an ellipsis. */
function listOverflowingTexts() {
  const { scrollWidth, clientWidth } = document.documentElement;
  function isOverflowIntended(element) {
    if (!element) return false;
    const { overflowX, textOverflow, clipPath, clip } = getComputedStyle(element);
    const isScreenReaderOnly = clipPath !== 'none' || clip !== 'auto';
    const isIntended = ['auto', 'scroll'].includes(overflowX) || textOverflow === 'ellipsis' || isScreenReaderOnly;
    return isIntended || isOverflowIntended(element.parentElement);
  }
  function isOverflowing(element) {
    const { left, right, width } = element.getBoundingClientRect();
    return width > 0 && (left < -1 || right > clientWidth + 1 || element.scrollWidth > element.clientWidth + 1);
  }
  const hasOwnText = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text && node.data.trim());
  const overflowingTexts = [...document.body.querySelectorAll(':not([aria-hidden=true], [aria-hidden=true] *, svg *)')]
    .filter((element) => hasOwnText(element) && isOverflowing(element) && !isOverflowIntended(element))
    .map((element) => element.textContent);
  return scrollWidth > clientWidth ? [`document width ${scrollWidth}`, ...overflowingTexts] : overflowingTexts;
}

export const EMPTY_AUDIT = { violations: [], rawKeys: [], overflowingTexts: [] };

export async function auditPage(page, rawKeyPattern) {
  return {
    violations: await findSeriousViolations(page),
    rawKeys: await findRawKeys(page, rawKeyPattern),
    overflowingTexts: await page.evaluate(listOverflowingTexts),
  };
}
