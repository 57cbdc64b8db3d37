import { readFileSync } from 'node:fs';

export const WAV_FORMAT_PCM = 1;

/** Reads the format code, channel count and duration from the RIFF header of `path`. */
export function readWavInfo(path) {
  const bytes = readFileSync(path);
  const formatOffset = bytes.indexOf('fmt ') + 8;
  const bytesPerSecond = bytes.readUInt32LE(formatOffset + 8);
  const dataByteCount = bytes.readUInt32LE(bytes.indexOf('data') + 4);
  return {
    formatCode: bytes.readUInt16LE(formatOffset),
    channelCount: bytes.readUInt16LE(formatOffset + 2),
    durationSeconds: dataByteCount / bytesPerSecond,
  };
}
