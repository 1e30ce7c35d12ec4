/* eslint-disable no-bitwise */
const WHEEL_FLAG = 0b01;
const CRANK_FLAG = 0b10;
const FLAGS_LENGTH = 1;
const WHEEL_LENGTH = 6;
const CRANK_LENGTH = 4;
const IS_LITTLE_ENDIAN = true;

/**
 * Decodes a Cycling Speed and Cadence measurement. Event times are in 1/1024 s.
 * Absent fields are null.
 *
 * @param {Uint8Array} bytes
 * @returns {?object} Null if the packet is shorter than its flags require.
 */
export const decodeCscPacket = bytes => {
  const hasWheel = (bytes[0] & WHEEL_FLAG) !== 0;
  const hasCrank = (bytes[0] & CRANK_FLAG) !== 0;
  const crankOffset = FLAGS_LENGTH + (hasWheel ? WHEEL_LENGTH : 0);
  if (bytes.length < crankOffset + (hasCrank ? CRANK_LENGTH : 0)) {
    return null;
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    wheelRevs: hasWheel ? view.getUint32(FLAGS_LENGTH, IS_LITTLE_ENDIAN) : null,
    wheelEventTime: hasWheel
      ? view.getUint16(FLAGS_LENGTH + 4, IS_LITTLE_ENDIAN)
      : null,
    crankRevs: hasCrank ? view.getUint16(crankOffset, IS_LITTLE_ENDIAN) : null,
    crankEventTime: hasCrank
      ? view.getUint16(crankOffset + 2, IS_LITTLE_ENDIAN)
      : null,
  };
};
