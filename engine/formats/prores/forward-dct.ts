export const BLOCK_SIDE = 8;
export const BLOCK_LENGTH = BLOCK_SIDE * BLOCK_SIDE;

const [, COS_1, COS_2, COS_3, COS_4, COS_5, COS_6, COS_7] = Array.from(
  { length: BLOCK_SIDE },
  (_, index) => Math.cos((index * Math.PI) / 16) / 2,
);

/** The even frequencies depend only on the sums of mirrored samples, and the odd ones on their differences. */
function transformLine(block: Float64Array, offset: number, stride: number): void {
  const sum0 = block[offset] + block[offset + 7 * stride];
  const sum1 = block[offset + stride] + block[offset + 6 * stride];
  const sum2 = block[offset + 2 * stride] + block[offset + 5 * stride];
  const sum3 = block[offset + 3 * stride] + block[offset + 4 * stride];
  const delta0 = block[offset] - block[offset + 7 * stride];
  const delta1 = block[offset + stride] - block[offset + 6 * stride];
  const delta2 = block[offset + 2 * stride] - block[offset + 5 * stride];
  const delta3 = block[offset + 3 * stride] - block[offset + 4 * stride];

  block[offset] = (sum0 + sum1 + sum2 + sum3) * COS_4;
  block[offset + 2 * stride] = (sum0 - sum3) * COS_2 + (sum1 - sum2) * COS_6;
  block[offset + 4 * stride] = (sum0 - sum1 - sum2 + sum3) * COS_4;
  block[offset + 6 * stride] = (sum0 - sum3) * COS_6 - (sum1 - sum2) * COS_2;
  block[offset + stride] = delta0 * COS_1 + delta1 * COS_3 + delta2 * COS_5 + delta3 * COS_7;
  block[offset + 3 * stride] = delta0 * COS_3 - delta1 * COS_7 - delta2 * COS_1 - delta3 * COS_5;
  block[offset + 5 * stride] = delta0 * COS_5 - delta1 * COS_1 + delta2 * COS_7 + delta3 * COS_3;
  block[offset + 7 * stride] = delta0 * COS_7 - delta1 * COS_5 + delta2 * COS_3 - delta3 * COS_1;
}

/** Replaces 8×8 row-major samples with their orthonormal DCT-II. */
export function applyForwardDct(block: Float64Array): void {
  for (let row = 0; row < BLOCK_SIDE; row++) transformLine(block, row * BLOCK_SIDE, 1);
  for (let column = 0; column < BLOCK_SIDE; column++) transformLine(block, column, BLOCK_SIDE);
}
