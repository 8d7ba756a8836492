const { withMainActivity } = require("expo/config-plugins");

const { insertBefore } = require("./insert-before");

const KOTLIN_SOURCE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
`;

/** Android replays the launch intent when it recreates the activity, which would add an opened file again. */
module.exports = function withSingleUseLaunchIntent(config) {
    return withMainActivity(config, (androidConfig) => {
        const { modResults } = androidConfig;
        modResults.contents = insertBefore(modResults.contents, "    super.onCreate(null)", KOTLIN_SOURCE);
        return androidConfig;
    });
};
