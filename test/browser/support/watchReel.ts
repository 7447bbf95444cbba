import { readFileSync } from 'node:fs';

/** Runs in the page: decodes a video, and measures the frame on screen at each loud attack. */
async function decode({ base64, regions }) {
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  const video = document.createElement('video');
  const next = (name) =>
    new Promise((resolve, reject) => {
      video.addEventListener(name, resolve, { once: true });
      video.onerror = () => reject(new Error(video.error.message));
    });
  video.src = URL.createObjectURL(new Blob([bytes], { type: 'video/mp4' }));
  await next('loadeddata');
  const { videoWidth: width, videoHeight: height, duration } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });

  const COLORS = {
    green: (r, g, b) => g > r + 40 && g > b + 40,
    lime: (r, g, b) => g > 200 && r + b < 240,
    black: (r, g, b) => r + g + b < 240,
    white: (r, g, b) => r + g + b > 660,
    blue: (r, g, b) => b > r + 45 && b > g + 20,
  };
  /** How many pixels between two heights have a colour, and their centre. */
  function find({ color, top, bottom }) {
    const { data } = context.getImageData(0, top, width, bottom - top);
    const matches = COLORS[color];
    let [count, x, y] = [0, 0, 0];
    for (let i = 0; i < data.length / 4; i++) {
      if (!matches(data[4 * i], data[4 * i + 1], data[4 * i + 2])) continue;
      count++;
      x += (i % width) + 0.5;
      y += top + i / width;
    }
    return { count, x: x / count, y: y / count };
  }

  async function frameAt(seconds) {
    video.currentTime = seconds;
    await next('seeked');
    context.drawImage(video, 0, 0);
    return Object.fromEntries(Object.entries(regions).map(([name, where]) => [name, find(where)]));
  }

  const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(bytes.buffer);
  const attacks = [];
  let lastLoudSeconds = -Infinity;
  sound.getChannelData(0).forEach((sample, i) => {
    if (Math.abs(sample) < 0.4) return;
    const seconds = i / sound.sampleRate;
    if (seconds - lastLoudSeconds > 0.05) attacks.push(seconds);
    lastLoudSeconds = seconds;
  });

  const frames = [];
  for (const seconds of attacks) frames.push(await frameAt(seconds));
  return { width, height, duration, frames, lastFrame: await frameAt(duration - 0.1) };
}

/** Has Chromium watch a saved reel. `regions` names the colours to look for, and where. */
export async function watchReel(page, path, regions) {
  const viewer = await page.context().newPage();
  const base64 = readFileSync(path).toString('base64');
  return viewer.evaluate(decode, { base64, regions }).finally(() => viewer.close());
}
