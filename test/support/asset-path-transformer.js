/** Makes the module id of an imported asset its file path, from which the test services read it. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
