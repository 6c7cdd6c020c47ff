/** Embeddings of a run of passages, one after another. */
export interface Vectors {
  count: number;
  /** A signed byte for each dimension. */
  values: Int8Array;
  /** A bit for each dimension: enough to shortlist by, and 32 are compared at once. */
  signs: Int32Array;
}

/** Each vector gets its own scale, which a cosine ignores. */
export function quantise(embeddings: number[][]): Int8Array {
  const values = new Int8Array(embeddings.length * (embeddings[0]?.length ?? 0));
  let end = 0;
  for (const embedding of embeddings) {
    const largest = embedding.reduce((most, value) => Math.max(most, Math.abs(value)), 0) || 1;
    for (const value of embedding) values[end++] = Math.round((value / largest) * 127);
  }
  return values;
}

export function toVectors(values: Int8Array, dimensions: number): Vectors {
  const count = values.length / dimensions;
  const width = Math.ceil(dimensions / 32);
  const signs = new Int32Array(count * width);
  for (let number = 0; number < count; number++) {
    for (let dimension = 0; dimension < dimensions; dimension++) {
      const at = number * width + (dimension >>> 5);
      const sign = (values[number * dimensions + dimension] ?? 0) >>> 31;
      signs[at] = ((signs[at] ?? 0) << 1) | sign;
    }
  }
  return { count, values, signs };
}

function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function signsInCommon(
  { signs: asked }: Vectors,
  { signs }: Vectors,
  number: number,
): number {
  const width = asked.length;
  let common = 0;
  for (let at = 0; at < width; at++) {
    common += countBits(~((asked[at] ?? 0) ^ (signs[number * width + at] ?? 0)));
  }
  return common;
}

export function cosine({ values: asked }: Vectors, { values }: Vectors, number: number): number {
  const dimensions = asked.length;
  let product = 0;
  let askedSquares = 0;
  let squares = 0;
  for (let at = 0; at < dimensions; at++) {
    const one = asked[at] ?? 0;
    const other = values[number * dimensions + at] ?? 0;
    product += one * other;
    askedSquares += one * one;
    squares += other * other;
  }
  return product / Math.sqrt(askedSquares * squares) || 0;
}
