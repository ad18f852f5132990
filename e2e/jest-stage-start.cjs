const startStage = require('./stage.cjs');

module.exports = async () => {
  globalThis.stage = await startStage();
  process.env.STAGE_ADDRESS = globalThis.stage.address;
};
