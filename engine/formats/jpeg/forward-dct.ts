// The 8-point DCT of Arai, Agui and Nakajima, which leaves a scale factor on each output.

export const BLOCK_SIDE = 8;

const COS_4 = Math.SQRT1_2;
const COS_6 = Math.cos((6 * Math.PI) / 16);
const COS_2 = Math.cos((2 * Math.PI) / 16);

function getAxisGain(frequency: number): number {
  return frequency === 0 ? 1 : Math.SQRT2 * Math.cos((frequency * Math.PI) / 16);
}

/** Returns the factor by which the output at the row-major `index` exceeds the orthonormal coefficient. */
export function getDctGain(index: number): number {
  return BLOCK_SIDE * getAxisGain(index % BLOCK_SIDE) * getAxisGain(Math.floor(index / BLOCK_SIDE));
}

/** Transforms each row of `input` into a column of `output`. */
function transformRows(input: Float32Array, output: Float32Array): void {
  for (let row = 0, start = 0; row < BLOCK_SIDE; row++, start += BLOCK_SIDE) {
    const sum0 = input[start] + input[start + 7];
    const sum1 = input[start + 1] + input[start + 6];
    const sum2 = input[start + 2] + input[start + 5];
    const sum3 = input[start + 3] + input[start + 4];
    const evenRotation = (sum0 - sum3 + sum1 - sum2) * COS_4;
    output[row] = sum0 + sum3 + sum1 + sum2;
    output[row + 16] = sum0 - sum3 + evenRotation;
    output[row + 32] = sum0 + sum3 - sum1 - sum2;
    output[row + 48] = sum0 - sum3 - evenRotation;

    const difference0 = input[start] - input[start + 7];
    const difference1 = input[start + 1] - input[start + 6];
    const difference2 = input[start + 2] - input[start + 5];
    const inner = input[start + 3] - input[start + 4] + difference2;
    const outer = difference1 + difference0;
    const innerRotation = inner * COS_2 - outer * COS_6;
    const outerRotation = inner * COS_6 + outer * COS_2;
    const middle = (difference2 + difference1) * COS_4;
    output[row + 8] = difference0 + middle + outerRotation;
    output[row + 24] = difference0 - middle - innerRotation;
    output[row + 40] = difference0 - middle + innerRotation;
    output[row + 56] = difference0 + middle - outerRotation;
  }
}

const transposedBlock = new Float32Array(BLOCK_SIDE ** 2);

/** Transforms a row-major 8×8 block in place. Divide the results by `getDctGain`. */
export function applyForwardDct(block: Float32Array): void {
  transformRows(block, transposedBlock);
  transformRows(transposedBlock, block);
}
