import { similarity, type Thresholds } from '../../adapters/faces/scoring';
import type { Vector } from '../../adapters/faces/vectors';
import { Random } from '../random';

const ENROLLED_PHOTOS = 3;
const IMPOSTOR_TRIES = 20_000;

/** Where a normal distribution leaves one in 1,000 above, in standard deviations. */
const ONE_IN_1000 = 3.09;
/** A few people hold few lookalikes, so the bar stands this many standard deviations above what they call for. */
const MARGIN = 0.25;

export interface Trials {
  colleagues: number;
  genuine: number[];
  impostor: number[];
}

export const mean = (values: number[]) => values.reduce((total, value) => total + value, 0) / values.length;

export const quantile = (values: number[], share: number) =>
  values.toSorted((a, b) => a - b)[Math.floor(share * values.length)] ?? NaN;

/**
 * Enrols each person again and again, with three photos and colleagues drawn at random, and tries every other photo.
 * An impostor is never among those colleagues, which would make them easier to tell apart.
 */
export function runTrials(people: Vector[][], colleagues: number): Trials {
  const random = new Random(9);
  const trials: Trials = { colleagues, genuine: [], impostor: [] };
  const enrollable = people.filter((photos) => photos.length >= ENROLLED_PHOTOS);
  if (people.length < colleagues + 2 || !enrollable.length) return trials;

  while (trials.impostor.length < IMPOSTOR_TRIES) {
    for (const person of enrollable) {
      const enrolled = random.some(person, ENROLLED_PHOTOS);
      const drawn = random.some(people, colleagues + 2).filter((other) => other !== person);
      for (const visitor of people) {
        const cohort = drawn
          .filter((other) => other !== visitor)
          .slice(0, colleagues)
          .map((photos) => photos.slice(0, ENROLLED_PHOTOS));
        const tries = visitor
          .filter((photo) => !enrolled.includes(photo))
          .map((photo) => similarity(photo, enrolled, cohort));
        (visitor === person ? trials.genuine : trials.impostor).push(...tries);
      }
    }
  }
  return trials;
}

export function chooseThresholds({ colleagues, impostor }: Trials): Thresholds {
  const centre = mean(impostor);
  const deviation = Math.sqrt(mean(impostor.map((value) => (value - centre) ** 2)));
  const accept = Math.max(quantile(impostor, 0.999), centre + ONE_IN_1000 * deviation) + MARGIN * deviation;
  return { colleagues, review: quantile(impostor, 0.99), accept };
}

export function ratesOf({ colleagues, genuine, impostor }: Trials, { review, accept }: Thresholds) {
  const percentFrom = (values: number[], bar: number, places: number) =>
    Number((100 * mean(values.map((value) => Number(value >= bar)))).toFixed(places));
  return {
    'people enrolled': colleagues + 1,
    'genuine ≥ 0.8, %': percentFrom(genuine, accept, 1),
    'genuine ≥ 0.6, %': percentFrom(genuine, review, 1),
    'impostors ≥ 0.8, %': percentFrom(impostor, accept, 3),
    'impostors ≥ 0.6, %': percentFrom(impostor, review, 2),
  };
}
