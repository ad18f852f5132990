import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import type * as Tensorflow from '@tensorflow/tfjs';
import type { Human } from '@vladmandic/human';

const require = createRequire(import.meta.url);

/** Human's package map names only its build for native TensorFlow, so its WebAssembly build is found beside that. */
export const humanFolder = join(dirname(require.resolve('@vladmandic/human')), '..');

const MOST_FACES = 8;
const off = { enabled: false };

/**
 * The recognizer spells out each ReLU6 as a minimum and a maximum, which take half of its time in WebAssembly.
 * The single operation gives the same numbers.
 */
function restoreRelu6({ modelTopology }: Tensorflow.io.ModelJSON) {
  for (const node of (modelTopology as { node: { name: string; op: string; input?: string[] }[] }).node) {
    if (!/_relu\/clip_by_value(\/Minimum)?$/.test(node.name)) continue;
    node.op = node.op === 'Minimum' ? 'Relu6' : 'Identity';
    node.input = node.input?.slice(0, 1);
  }
}

/** TensorFlow.js fetches models, and Node's `fetch` does not read files. */
function loadModelsFromDisk({ io }: typeof Tensorflow) {
  const fromDisk = (url: string): Tensorflow.io.IOHandler => ({
    async load() {
      const model = JSON.parse(await readFile(new URL(url), 'utf8')) as Tensorflow.io.ModelJSON;
      restoreRelu6(model);
      return io.getModelArtifactsForJSON(model, async (manifest) => {
        const parts = await Promise.all(
          manifest.flatMap(({ paths }) => paths.map((path) => readFile(new URL(path, url)))),
        );
        return [io.getWeightSpecs(manifest), parts.map((part) => new Uint8Array(part).buffer)];
      });
    },
  });
  // Its types leave out the null by which a router passes on an address.
  io.registerLoadRouter(
    (url) => (String(url).startsWith('file:') ? fromDisk(String(url)) : null) as Tensorflow.io.IOHandler,
  );
}

/** Human's face finder, and its recognition model apart, to be given faces that are lined up better than Human's own. */
export async function loadHuman() {
  const library = require(join(humanFolder, 'dist/human.node-wasm.js')) as { Human: typeof Human };
  const modelBasePath = pathToFileURL(join(humanFolder, 'models', sep)).href;
  const human = new library.Human({
    backend: 'wasm',
    // Both default to a CDN.
    modelBasePath,
    wasmPath: dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + sep,
    // Human is made for video, and would reuse the result of a similar frame.
    cacheSensitivity: 0,
    warmup: 'none',
    face: { detector: { maxDetected: MOST_FACES, minConfidence: 0.4 }, description: off, emotion: off, iris: off },
    filter: off,
    body: off,
    hand: off,
    gesture: off,
  });
  const tf = human.tf as typeof Tensorflow;
  loadModelsFromDisk(tf);
  await human.load();
  // Human only logs a model that fails to load, and would then find no face in any photo.
  if (!['blazeface', 'facemesh'].every((name) => human.models.loaded().includes(name)))
    throw new Error('The face models could not be loaded');
  return { human, tf, recognizer: await tf.loadGraphModel(`${modelBasePath}faceres.json`) };
}

export type Models = Awaited<ReturnType<typeof loadHuman>>;
