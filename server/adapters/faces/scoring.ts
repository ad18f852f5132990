import { ACCEPT_SCORE, REVIEW_SCORE } from '@erp/domain/attendance/punches';
import { dot, unit, weightedSum, type Vector } from './vectors';

/** The similarities that score 0.6 and 0.8, from this many enrolled colleagues upward. */
export interface Thresholds {
  colleagues: number;
  review: number;
  accept: number;
}

/** Printed by `npm run bench:faces`. Measure them again after any change to how faces are described or compared. */
export const thresholds: [Thresholds, ...Thresholds[]] = [
  { colleagues: 0, review: 0.672, accept: 0.747 },
  { colleagues: 1, review: 0.53, accept: 0.622 },
  { colleagues: 2, review: 0.451, accept: 0.547 },
  { colleagues: 4, review: 0.369, accept: 0.463 },
  { colleagues: 8, review: 0.311, accept: 0.404 },
  { colleagues: 14, review: 0.276, accept: 0.368 },
];

/** A larger company uses no more, so what was measured with this many holds for it too. */
export const MOST_COLLEAGUES = Math.max(...thresholds.map((row) => row.colleagues));

/**
 * The mean cosine to a person's photos, after taking away the colleagues' mean face. The model finds people of one
 * region much alike, and this leaves what sets one of them apart. The mean of few colleagues is trusted less.
 */
export function similarity(face: Vector, enrolled: Vector[], colleagues: Vector[][]): number {
  const common = weightedSum(
    colleagues.flatMap((photos) => photos.map((photo) => [1 / photos.length, photo] as const)),
  );
  const centred = (vector: Vector) =>
    unit(
      weightedSum([
        [1, vector],
        [-1 / (colleagues.length + 1), common],
      ]),
    );
  return dot(centred(face), weightedSum(enrolled.map((photo) => [1 / enrolled.length, centred(photo)])));
}

export function score(face: Vector, enrolled: Vector[], colleagues: Vector[][]): number {
  const isComparable = (photos: Vector[]) => photos.every((photo) => photo.length === face.length);
  if (!isComparable(enrolled)) throw new Error('This face was enrolled with another matcher');
  const cohort = colleagues.filter(isComparable).slice(0, MOST_COLLEAGUES);
  const { review, accept } = thresholds.findLast((row) => row.colleagues <= cohort.length) ?? thresholds[0];

  const value = similarity(face, enrolled, cohort);
  const scaled =
    value >= accept
      ? ACCEPT_SCORE + ((value - accept) / (1 - accept)) * (1 - ACCEPT_SCORE)
      : REVIEW_SCORE + ((value - review) / (accept - review)) * (ACCEPT_SCORE - REVIEW_SCORE);
  return Math.min(1, Math.max(0, scaled));
}
