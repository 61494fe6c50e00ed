const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Inserts Swift `lines` into didFinishLaunchingWithOptions. Prebuild fails without the anchor. */
module.exports = function withLaunchCode(config, { tag, lines }) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: lines.map((line) => `    ${line}`).join('\n'),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
      tag,
    }).contents;
    return modConfig;
  });
};
