import {
  AudioSample,
  AudioSampleSource,
  BlobSource,
  BufferTarget,
  CanvasSource,
  getFirstEncodableAudioCodec,
  getFirstEncodableVideoCodec,
  Input,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSampleSink,
  WEBM,
} from 'mediabunny';
import { type ReelSound, soundSeconds } from '@/core/reel/tape';
import { REEL_HEIGHT, REEL_WIDTH } from '@/core/reel/types';
import { blobAt } from './browserFiles';
import { FramePainter } from './framePainter';
import type { Composing, ReelParts } from './types';

const FRAME_RATE = 30;
const SIZE = { width: REEL_WIDTH, height: REEL_HEIGHT };
const quality = new Quality('high');

/** Of each pair of codecs, the first is what galleries and video apps like best. */
async function encodersFor(
  canvas: OffscreenCanvas,
  { sampleRate }: ReelSound,
): Promise<{ video: CanvasSource; audio: AudioSampleSource }> {
  const [videoCodec, audioCodec] = await Promise.all([
    getFirstEncodableVideoCodec(['avc', 'vp9'], { ...SIZE, quality }),
    getFirstEncodableAudioCodec(['aac', 'opus'], { numberOfChannels: 1, sampleRate, quality }),
  ]);
  if (!videoCodec || !audioCodec) throw new Error("This browser can't encode video.");
  return {
    video: new CanvasSource(canvas, { codec: videoCodec, quality }),
    audio: new AudioSampleSource({ codec: audioCodec, quality }),
  };
}

/** A frame best stands for the middle of its time on screen. */
const secondsOf = (frame: number): number => (frame + 0.5) / FRAME_RATE;

/** For each frame of the reel, its time in the footage. */
async function footageTimes(footage: InputVideoTrack, lengthSeconds: number): Promise<number[]> {
  const firstSeconds = await footage.getFirstTimestamp();
  const startSeconds = (await footage.computeDuration()) - lengthSeconds;
  return Array.from({ length: Math.floor(lengthSeconds * FRAME_RATE) }, (_, frame) =>
    Math.max(firstSeconds, startSeconds + secondsOf(frame)),
  );
}

async function addSound(
  audio: AudioSampleSource,
  { samples, sampleRate }: ReelSound,
): Promise<void> {
  const layout = { format: 's16', numberOfChannels: 1, sampleRate } as const;
  for (let second = 0; second * sampleRate < samples.length; second++) {
    const data = samples.slice(second * sampleRate, (second + 1) * sampleRate);
    const block = new AudioSample({ ...layout, data, timestamp: second });
    await audio.add(block).finally(() => block.close());
  }
}

/** Makes the MP4 frame by frame, so that a slow device takes longer but drops nothing. */
export async function composeInBrowser(
  { footageUri, sound, overlay }: ReelParts,
  { signal, onProgress }: Composing,
): Promise<ArrayBuffer> {
  const painter = new FramePainter(overlay);
  const { video, audio } = await encodersFor(painter.canvas, sound);
  const source = new BlobSource(await blobAt(footageUri));
  const input = new Input({ source, formats: [WEBM, MATROSKA, MP4] });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  try {
    const footage = await input.getPrimaryVideoTrack();
    if (!footage) throw new Error("The camera's file holds no video.");
    output.addVideoTrack(video, { frameRate: FRAME_RATE });
    output.addAudioTrack(audio);
    await output.start();
    await addSound(audio, sound);

    const times = await footageTimes(footage, soundSeconds(sound));
    let frame = 0;
    for await (const picture of new VideoSampleSink(footage).samplesAtTimestamps(times)) {
      painter.paint(picture, secondsOf(frame));
      picture?.close();
      await video.add(frame / FRAME_RATE, 1 / FRAME_RATE);
      signal.throwIfAborted();
      onProgress(++frame / times.length);
    }
    await output.finalize();
    return output.target.buffer!;
  } catch (error) {
    await output.cancel();
    throw error;
  } finally {
    input.dispose();
  }
}
