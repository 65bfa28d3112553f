// Health Connect's "privacy policy" opens the main activity with an action that React Native passes over. As a link
// it reaches the app's navigation, at launch and while running.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const linkMethods = (scheme) => `  private fun linkToPrivacy(intent: android.content.Intent) {
    val asksForPolicy = intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    if (!asksForPolicy) return
    intent.action = android.content.Intent.ACTION_VIEW
    intent.data = android.net.Uri.parse("${scheme}://privacy")
  }

  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacy(intent)
    super.onNewIntent(intent)
  }
`;

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const additions = [
      { tag: 'privacy-link', anchor: /class MainActivity/, offset: 1, newSrc: linkMethods(config.scheme) },
      {
        tag: 'privacy-link-at-launch',
        anchor: /super\.onCreate/,
        offset: 0,
        newSrc: '    linkToPrivacy(intent)',
      },
    ];
    for (const addition of additions)
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...addition,
        src: mod.modResults.contents,
        comment: '//',
      }).contents;
    return mod;
  });
