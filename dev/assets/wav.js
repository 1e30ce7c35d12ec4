import {Buffer} from 'node:buffer';

export const SAMPLE_RATE_HZ = 44100;

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32767;

/** Encodes `samples` (-1 to 1) as a mono 16-bit PCM WAV file. */
export const encodeWav = samples => {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size.
  file.writeUInt16LE(1, 20); // Linear PCM.
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);

  samples.forEach((sample, index) => {
    const offset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * FULL_SCALE), offset);
  });
  return file;
};
