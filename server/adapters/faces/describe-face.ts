import type { FaceResult } from '@vladmandic/human';
import type { Models } from './human';
import { unit, weightedSum, type Vector } from './vectors';

const INPUT_SIDE = 224;
const EMBEDDING_NODE = 'global_pooling/Mean';
/** The recognizer was trained on blue, green and red, less these means. */
const TRAINING_MEANS = [103.939, 116.779, 123.68];

/** Corners, by their place in the face mesh. */
const [RIGHT_EYE, LEFT_EYE, MOUTH] = [
  [33, 133],
  [362, 263],
  [61, 291],
];

/** In distances between the eyes. */
const CROP = { side: 3.4, centreBelowEyes: 0.1, usualMouthBelowEyes: 1.1 };

/** Its area, which counts for less the further it is from the middle. */
const prominence = ({ boxRaw: [x, y, width, height] }: FaceResult) =>
  width * height * Math.exp(-8 * ((x + width / 2 - 0.5) ** 2 + (y + height / 2 - 0.5) ** 2));

/** Maps the recognizer's input onto the photo, so that the eyes are level and always in the same place. */
function alignmentOf({ mesh }: FaceResult): number[] {
  const centreOf = (points: number[]) => {
    const mean = (axis: 0 | 1) =>
      points.reduce((total, point) => total + (mesh[point]?.[axis] ?? 0), 0) / points.length;
    return { x: mean(0), y: mean(1) };
  };
  const [right, left, eyes, mouth] = [
    centreOf(RIGHT_EYE),
    centreOf(LEFT_EYE),
    centreOf([...RIGHT_EYE, ...LEFT_EYE]),
    centreOf(MOUTH),
  ];
  const between = Math.hypot(left.x - right.x, left.y - right.y);
  // A turned head brings the eyes together, and leaves the mouth as far below them.
  const size = Math.max(between, Math.hypot(mouth.x - eyes.x, mouth.y - eyes.y) / CROP.usualMouthBelowEyes);

  const step = (CROP.side * size) / INPUT_SIDE;
  const [cos, sin] = [((left.x - right.x) / between) * step, ((left.y - right.y) / between) * step];
  const [eyesX, eyesY] = [INPUT_SIDE / 2, INPUT_SIDE * (0.5 - CROP.centreBelowEyes / CROP.side)];
  return [cos, -sin, eyes.x - cos * eyesX + sin * eyesY, sin, cos, eyes.y - sin * eyesX - cos * eyesY, 0, 0];
}

/** `pixels` are a square picture's red, green and blue. */
export async function describeFace({ human, tf, recognizer }: Models, pixels: Uint8Array): Promise<Vector | undefined> {
  const side = Math.sqrt(pixels.length / 3);
  const picture = tf.tensor4d(new Float32Array(pixels), [1, side, side, 3]);
  try {
    const { face: faces, error } = await human.detect(picture as never);
    if (error) throw new Error(error);
    const [face] = faces.toSorted((a, b) => prominence(b) - prominence(a));
    if (!face) return undefined;

    // Two views of the face, as Human feeds it and mirrored as the model was trained, err in different ways.
    const views = tf.tidy(() => {
      const crop = tf.image.transform(picture, [alignmentOf(face)], 'bilinear', 'nearest', 0, [INPUT_SIDE, INPUT_SIDE]);
      const mirrored = tf.sub(tf.reverse(crop, [2, 3]), TRAINING_MEANS);
      return [crop, mirrored]
        .flatMap((view) => recognizer.execute(view, EMBEDDING_NODE))
        .map((embedding) => embedding.dataSync<'float32'>());
    });
    return unit(weightedSum(views.map((view) => [1, unit(view)])));
  } finally {
    picture.dispose();
  }
}
