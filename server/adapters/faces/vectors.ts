export type Vector = Float32Array;

export function dot(a: Vector, b: Vector): number {
  let total = 0;
  for (let index = 0; index < a.length; index += 1) total += (a[index] ?? 0) * (b[index] ?? 0);
  return total;
}

/** Of vectors of one length, each times its weight. */
export function weightedSum(terms: readonly (readonly [weight: number, vector: Vector])[]): Vector {
  const total = new Float32Array(terms[0]?.[1].length ?? 0);
  for (const [weight, vector] of terms)
    for (let index = 0; index < vector.length; index += 1)
      total[index] = (total[index] ?? 0) + weight * (vector[index] ?? 0);
  return total;
}

export const unit = (vector: Vector): Vector => weightedSum([[1 / Math.sqrt(dot(vector, vector)), vector]]);
