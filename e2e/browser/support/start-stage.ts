import startStage from '../../stage.cjs';

export default async function setUp() {
  const { address, stop } = await startStage('--web');
  process.env.STAGE_ADDRESS = address;
  return stop;
}
