/** A mod that edits a generated file, and fails loudly when a new template no longer has the text. */
module.exports = (pattern, replacement) => (config) => {
  if (!pattern.test(config.modResults.contents)) throw new Error(`${config.modResults.path} has no ${pattern}`);
  config.modResults.contents = config.modResults.contents.replace(pattern, replacement);
  return config;
};
