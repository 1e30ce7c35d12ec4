// The callbacks run in the page, so they can use no import or Babel helper.

/** Measures each text on the page. `box` covers its capitals, not its line. */
export const measureTexts = page =>
  page
    .locator('[dir=auto]:visible:not(input, textarea)')
    .evaluateAll(elements => {
      const findBackground = element => {
        const {backgroundColor} = getComputedStyle(element);
        return backgroundColor === 'rgba(0, 0, 0, 0)'
          ? findBackground(element.parentElement)
          : backgroundColor;
      };

      return elements
        .filter(element => element.textContent !== '')
        .map(element => {
          const range = document.createRange();
          range.selectNodeContents(element);
          const {left, right, top, bottom} = range.getBoundingClientRect();
          const {color, fontSize} = getComputedStyle(element);
          const size = parseFloat(fontSize);
          return {
            text: element.textContent,
            testId: element.dataset.testid,
            box: {
              left,
              right,
              top: top + size * 0.3,
              bottom: bottom - size * 0.2,
            },
            isClipped: element.scrollWidth > element.clientWidth,
            fontSize: size,
            color,
            backgroundColor: findBackground(element),
          };
        });
    });

export const measureControls = page =>
  page
    .locator(
      ':is(button, a, input, textarea, [role=radio], [role=slider], [role=switch]):visible:not([aria-hidden=true] *)',
    )
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel || element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );

export const doBoxesOverlap = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

const computeLuminance = cssColor => {
  const [red, green, blue] = cssColor.match(/\d+/g).map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG contrast ratio of a measured text. */
export const computeContrast = ({color, backgroundColor}) => {
  const luminances = [color, backgroundColor].map(
    value => computeLuminance(value) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
};
