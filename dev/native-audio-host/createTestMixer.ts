import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';
import type { GraphNode, StereoPcm } from '../../src/audio/graph/nodes';
import { convertMsToFrames } from '../../src/audio/graph/time';
import { Mixer } from '../../src/audio/mixer/Mixer';
import { createAudioHost } from './createAudioHost';

const SETTLING_FRAMES = convertMsToFrames(240);
const MEASUREMENT_FRAMES = convertMsToFrames(80);

/** Returns a host that closes when the current test ends, and a way to feed it. */
export function createTestHost() {
  const host = createAudioHost();
  const { backend } = host;
  onTestFinished(() => host.close());

  function createBuffer(left: Float32Array, right = left) {
    const buffer = backend.createBuffer(2, left.length);
    buffer.getChannelData(0).set(left);
    buffer.getChannelData(1).set(right);
    return buffer;
  }

  function playLoop(input: GraphNode, left: Float32Array, right = left) {
    const source = backend.createBufferSource();
    source.buffer = createBuffer(left, right);
    source.loop = true;
    source.connect(input);
    source.start();
    return source;
  }

  function decodeBytes(bytes: Uint8Array, fileName = 'audio.wav') {
    const directory = mkdtempSync(path.join(tmpdir(), 'splitwax-audio-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, bytes);
    return backend.decodeFile(pathToFileURL(filePath).href);
  }

  /** Skips 240 ms, in which every control settles, and returns the next 80 ms. */
  async function renderSettled(): Promise<StereoPcm> {
    await host.advance(SETTLING_FRAMES);
    return host.render(MEASUREMENT_FRAMES);
  }

  /** Returns the left channel, with `frameCount` frames before, between and after the actions. */
  async function renderActions(
    frameCount: number,
    actions: (() => void)[],
  ): Promise<Float32Array> {
    const [firstPart] = await host.render(frameCount);
    const output = new Float32Array((actions.length + 1) * firstPart.length);
    output.set(firstPart);
    for (const [index, runAction] of actions.entries()) {
      runAction();
      const [part] = await host.render(frameCount);
      output.set(part, (index + 1) * part.length);
    }
    return output;
  }

  return {
    host,
    backend,
    createBuffer,
    playLoop,
    decodeBytes,
    renderSettled,
    renderActions,
  };
}

export function createTestMixer() {
  const testHost = createTestHost();
  const mixer = new Mixer(testHost.backend);
  const { A: channelA, B: channelB } = mixer.channels;
  return { ...testHost, mixer, channelA, channelB };
}
