/**
 * Scales text as a phone's font setting does. A browser has no such setting, so each AppText's
 * `maxFontSizeMultiplier` is read from its React props. Returns a handle to the function that
 * restores the original sizes.
 */
export function scaleText(page, fontScale) {
  return page.evaluateHandle((scale) => {
    const entries = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map(
      (element) => {
        let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
        while (!fiber.type?.render) fiber = fiber.return;
        const isAppText = 'lineBreakStrategyIOS' in fiber.memoizedProps;
        const { maxFontSizeMultiplier = scale } = fiber.return.memoizedProps;
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize,
          lineHeight,
          cssText: element.style.cssText,
          factor: isAppText ? Math.min(scale, maxFontSizeMultiplier) : 1,
        };
      },
    );
    for (const { element, fontSize, lineHeight, factor } of entries) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    return () => entries.forEach(({ element, cssText }) => (element.style.cssText = cssText));
  }, fontScale);
}

/** Lists the visible text that extends outside its control. */
export function listOverflowingText(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    const CONTROLS = '[role="button"], [role="radio"], [role="checkbox"], [role="tab"]';
    return [...document.querySelectorAll(`:is(${CONTROLS}) [dir="auto"]`)]
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
      .filter((text) => {
        const [inner, outer] = [text, text.closest(CONTROLS)].map((element) =>
          element.getBoundingClientRect(),
        );
        return (
          Math.max(
            outer.left - inner.left,
            inner.right - outer.right,
            outer.top - inner.top,
            inner.bottom - outer.bottom,
          ) > TOLERANCE_PX
        );
      })
      .map((text) => text.textContent);
  });
}
