import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import { getChromiumOptions } from '@/dev/runner/chromiumOptions';

const FRAME_SIZE = 480;
const BACKGROUND_LUMA = 110;
const NEUTRAL_CHROMA = 128;
const VIDEO_PATH = path.join(tmpdir(), `brindalo-camera-${process.pid}.y4m`);

const baseOptions = getChromiumOptions();

/** Pass to `test.use`. Chromium reads the video each time a page starts the camera. */
export const FAKE_CAMERA_OPTIONS = {
  launchOptions: {
    ...baseOptions,
    args: [
      ...baseOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
      '--deny-permission-prompts',
    ],
  },
};

/** Writes a one-frame grayscale video with the PNG, at most `FRAME_SIZE` wide and high, in its center. */
export async function setCameraImage(pngBuffer: Buffer) {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  const left = Math.floor((FRAME_SIZE - width) / 2);
  const top = Math.floor((FRAME_SIZE - height) / 2);
  const luma = Buffer.alloc(FRAME_SIZE ** 2, BACKGROUND_LUMA);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      luma[(top + y) * FRAME_SIZE + left + x] = data[(y * width + x) * 4];
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA);
  await writeFile(
    VIDEO_PATH,
    Buffer.concat([Buffer.from(header), luma, chroma]),
  );
}

export async function removeCameraImage() {
  await rm(VIDEO_PATH, { force: true });
}
