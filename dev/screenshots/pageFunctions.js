// These functions are serialised and run inside the page, so they use nothing from this module's scope.

/**
 * Enlarges text as a phone's text size setting does; a `scale` of 1 restores it.
 * react-native-web ignores the scaling props, so they are read from React's tree.
 */
function setFontScale(scale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    for (
      let fiber = element[fiberKey], depth = 0;
      fiber && depth < 5;
      fiber = fiber.return, depth++
    ) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
    }
    return scale;
  }

  for (const element of document.querySelectorAll(
    '[dir="auto"], span, input, textarea',
  )) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.baseSizes ??= {
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
    };
    const appliedScale = Math.min(scale, findMaxScale(element));
    element.style.fontSize = `${element.baseSizes.fontSize * appliedScale}px`;
    element.style.lineHeight = `${element.baseSizes.lineHeight * appliedScale}px`;
    if (scale === 1) {
      element.baseSizes = undefined;
    }
  }
}

/** Describes each control that is unlabelled or under 44 dp, and each text that is a raw key or leaves the screen. */
function findLayoutFaults() {
  const MIN_TARGET_SIZE = 43.5;
  const isActive = element =>
    !element.closest('[aria-hidden="true"], .leaflet-container') &&
    element.getClientRects().length > 0;
  const listActive = selector =>
    [...document.querySelectorAll(selector)].filter(isActive);
  const getName = element =>
    element.getAttribute('aria-label') ??
    element.innerText.replace(/[\p{Co}\s]+/gu, ' ').trim();

  function isInSidewaysScroller(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInSidewaysScroller(element.parentElement))
    );
  }

  const controlFaults = listActive(
    '[role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], input, textarea',
  ).flatMap(element => {
    const {width, height} = element.getBoundingClientRect();
    return [
      getName(element) === '' && `unlabelled ${element.getAttribute('role')}`,
      Math.min(width, height) < MIN_TARGET_SIZE &&
        `target of ${Math.round(width)}x${Math.round(height)}: ${getName(element)}`,
    ];
  });
  const textFaults = listActive('[dir="auto"]').flatMap(element => [
    /^[a-z]+[A-Za-z]*(\.[a-zA-Z_]+)+$/.test(element.innerText) &&
      !/\.(me|com|org|net)$/.test(element.innerText) &&
      `raw key: ${element.innerText}`,
    element.getBoundingClientRect().right > innerWidth + 1 &&
      !isInSidewaysScroller(element) &&
      `off screen: ${element.innerText}`,
  ]);
  return [...controlFaults, ...textFaults].filter(Boolean);
}

module.exports = {findLayoutFaults, setFontScale};
