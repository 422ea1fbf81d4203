import { open, type FileHandle } from 'node:fs/promises';
import {
  interleaveStereoPcm,
  SAMPLE_RATE,
  type StereoPcm,
} from '../../src/worker/pcm.js';

const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const IEEE_FLOAT_FORMAT = 3;
const CHANNEL_COUNT = 2;
const BITS_PER_SAMPLE = 32;
const BYTES_PER_FRAME = (CHANNEL_COUNT * BITS_PER_SAMPLE) / 8;

/** Streams stereo PCM to a 32-bit float WAV file at unity gain. */
export class WavWriter {
  private dataByteCount = 0;

  private constructor(private readonly file: FileHandle) {}

  static async open(path: string): Promise<WavWriter> {
    const file = await open(path, 'w');
    await file.writeFile(createHeader(0));
    return new WavWriter(file);
  }

  async write(pcm: StereoPcm): Promise<void> {
    const bytes = new Uint8Array(interleaveStereoPcm(pcm).buffer);
    await this.file.writeFile(bytes);
    this.dataByteCount += bytes.length;
  }

  async close(): Promise<void> {
    const header = createHeader(this.dataByteCount);
    await this.file.write(header, 0, header.length, 0);
    await this.file.close();
  }
}

export async function writeWavFile(
  path: string,
  pcm: StereoPcm,
): Promise<void> {
  const writer = await WavWriter.open(path);
  await writer.write(pcm);
  await writer.close();
}

function createHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  header.writeUInt16LE(IEEE_FLOAT_FORMAT, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_FRAME, 28);
  header.writeUInt16LE(BYTES_PER_FRAME, 32);
  header.writeUInt16LE(BITS_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}
