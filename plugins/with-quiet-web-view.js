const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Keeps Android's web view from telling its vendor about the pages that it loads, or about its use. */
module.exports = (config) =>
  withAndroidManifest(config, (withManifest) => {
    const application = getMainApplicationOrThrow(withManifest.modResults);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    return withManifest;
  });
