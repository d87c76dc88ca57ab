const { withMainActivity } = require('expo/config-plugins');
const addingLine = require('./adding-line');

/**
 * Android restores an app with the intent that first launched it, so an old share would be offered again. JavaScript
 * sees neither the flag nor the saved state, and can't tell that from the same page being shared anew.
 */
const withoutReplayedIntent = addingLine(
  'no-replayed-intent',
  /override fun onCreate\(savedInstanceState: Bundle\?\)/,
  `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0)
      setIntent(android.content.Intent.makeMainActivity(componentName))`,
);

module.exports = (config) => withMainActivity(config, withoutReplayedIntent);
