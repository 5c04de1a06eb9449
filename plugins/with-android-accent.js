const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

/** @param {string} value */
function createColorMod(value) {
  return modConfig => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });

    return modConfig;
  };
}

function applyAccentStyle(modConfig) {
  Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`
  });

  return modConfig;
}

/**
 * Sets the accent of Android's own views, such as the date and time pickers.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccent(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, applyAccentStyle]
  ]);
};
