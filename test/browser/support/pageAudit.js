const AXE_PATH = require.resolve('axe-core/axe.min.js');

/** Returns axe's serious and critical findings, one line each. */
export const listAxeViolations = async (page) => {
  await page.addScriptTag({path: AXE_PATH});
  const {violations} = await page.evaluate('axe.run({exclude: ["#panel"]})');
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};

/**
 * Scales text as a phone's font setting does. react-native-web ignores
 * allowFontScaling and maxFontSizeMultiplier, so they are read from React.
 */
export const applyFontScale = (page, fontScale) =>
  page
    .locator('[dir="auto"]:not([data-scaled])')
    .evaluateAll((elements, scale) => {
      elements.forEach((element) => {
        const fiberKey = Object.keys(element).find((key) =>
          key.startsWith('__reactFiber'),
        );
        let fiber = element[fiberKey];
        while (fiber.type.displayName !== 'Text') {
          fiber = fiber.return;
        }
        const props = fiber.memoizedProps;
        const maxScale =
          props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
        const factor = Math.min(scale, maxScale || scale);
        const {fontSize, lineHeight} = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${factor})`;
        element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
        element.dataset.scaled = 'true';
      });
    }, fontScale);

/** Returns each visible text that overflows its own box or the screen's width. */
export const listClippedTexts = (page) =>
  page
    .locator('[dir="auto"]:not([aria-hidden]):visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const {left, right} = element.getBoundingClientRect();
          return (
            left < 0 ||
            right > window.innerWidth ||
            element.scrollWidth > element.clientWidth + 1
          );
        })
        .map((element) => element.textContent),
    );
