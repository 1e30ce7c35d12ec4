import {createHash} from 'crypto';

const UINT32_RANGE = 2 ** 32;

/** Deterministic random numbers. Different seeds give independent sequences. */
export const createRandom = seed => {
  let block = Buffer.from(String(seed));
  let offset = block.length;

  /** Uniform in (0, 1), read from a SHA-512 hash chain. */
  const drawUnit = () => {
    if (offset === block.length) {
      block = createHash('sha512').update(block).digest();
      offset = 0;
    }
    const integer = block.readUInt32BE(offset);
    offset += Uint32Array.BYTES_PER_ELEMENT;
    return (integer + 0.5) / UINT32_RANGE;
  };

  return {
    drawBoolean: probability => drawUnit() < probability,
    drawUniform: (min, max) => min + (max - min) * drawUnit(),
    drawNormal: deviation =>
      deviation *
      Math.sqrt(-2 * Math.log(drawUnit())) *
      Math.cos(2 * Math.PI * drawUnit()),
  };
};
