import { getMaxFontScale, TEXT_STYLES } from '@/theme/typography';

const SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.values(TEXT_STYLES).map(({ fontSize }) => [
    fontSize,
    getMaxFontScale(fontSize)
  ])
);

/**
 * Scales text as a phone does at 200%, including each size's limit. The browser
 * fixes React Native's font scale at 1. Call this before the page loads.
 */
export async function simulateLargeText(page) {
  await page.addInitScript(scales => {
    function scaleNewText() {
      for (const element of document.querySelectorAll(
        ':is([dir="auto"], input):not([data-scaled])'
      )) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = scales[parseFloat(fontSize)] ?? 1;
        element.dataset.scaled = '';
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      }
    }

    new MutationObserver(scaleNewText).observe(document, {
      childList: true,
      subtree: true
    });
  }, SCALES_BY_FONT_SIZE);
}
