const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const FORMAT_PCM = 1;
const MAX_INT16 = 32_767;

/** Encodes `samples` (-1 to 1) as mono 16-bit linear PCM, which both platforms accept as a notification sound. */
export function encodeWav(samples: Float64Array, sampleRateHz: number): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk.
  file.writeUInt16LE(FORMAT_PCM, 20);
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * MAX_INT16), HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return file;
}
