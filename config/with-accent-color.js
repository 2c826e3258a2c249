const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

/** Colors native controls, such as the time dialog and text selection handles, with the config's `primaryColor`. */
module.exports = function withAccentColor(config) {
    return withAndroidStyles(config, (stylesConfig) => {
        stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
            add: true,
            parent: AndroidConfig.Styles.getAppThemeGroup(),
            name: "colorAccent",
            value: "@color/colorPrimary",
        });
        return stylesConfig;
    });
};
