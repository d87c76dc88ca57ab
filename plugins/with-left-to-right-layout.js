const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On a phone set to Arabic or Hebrew, Android would mirror the English screens, and set right-to-left articles at the left. */
module.exports = (config) =>
  withAndroidManifest(config, (withManifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(withManifest.modResults);
    // Libraries' manifests may ask for the opposite.
    Object.assign(application.$, { 'android:supportsRtl': 'false', 'tools:replace': 'android:supportsRtl' });
    return withManifest;
  });
