/**
 * Lists the visible text that is cut off at the side, truncated, or broken
 * across lines in the middle of a word or number.
 */
export function findLayoutFaults(page) {
  return page.evaluate(() => {
    const TOLERANCE = 1;

    function isVisible(element) {
      return element.checkVisibility({ opacityProperty: true });
    }

    function isCutOff(rectangle, element) {
      for (let parent = element; parent; parent = parent.parentElement) {
        const { overflowX } = getComputedStyle(parent);
        const { left, right } = parent.getBoundingClientRect();

        if (overflowX === 'auto' || overflowX === 'scroll') {
          return false;
        }

        if (
          overflowX === 'hidden' &&
          (rectangle.left < left - TOLERANCE ||
            rectangle.right > right + TOLERANCE)
        ) {
          return true;
        }
      }

      return false;
    }

    function findWordFaults(textNode) {
      return [...textNode.data.matchAll(/[^ \n\-/]+/g)].flatMap(match => {
        const range = new Range();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        const lineTops = new Set(
          [...range.getClientRects()].map(({ top }) => Math.round(top))
        );

        if (lineTops.size > 1) {
          return [`Broken: ${match[0]}`];
        }

        return isCutOff(range.getBoundingClientRect(), textNode.parentElement)
          ? [`Cut off: ${match[0]}`]
          : [];
      });
    }

    const textFaults = [
      ...document.querySelectorAll('body :not(script, style, noscript)')
    ]
      .filter(isVisible)
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(findWordFaults);

    const numberFieldFaults = [...document.querySelectorAll('input[inputmode]')]
      .filter(
        input =>
          isVisible(input) && input.scrollWidth > input.clientWidth + TOLERANCE
      )
      .map(input => `Cut off: ${input.value}`);

    return [...textFaults, ...numberFieldFaults];
  });
}
