import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import { test as baseTest } from './fixtures';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame greyscale YUV4MPEG2 video, which Chromium reads when the camera opens. */
export async function writeCameraVideo(videoPath, imageBytes) {
  const lumaPlane = await sharp(imageBytes)
    .resize(FRAME_WIDTH, FRAME_HEIGHT, { fit: 'contain', background: 'grey' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(videoPath, [header, lumaPlane, chromaPlanes]);
}

/** Launches Chromium with a camera that plays the file at the `cameraVideoPath` fixture. */
export const test = baseTest.extend({
  cameraVideoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'fake-camera-'));
      await provideFixture(path.join(directory, 'camera.y4m'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ cameraVideoPath }, provideFixture) =>
    provideFixture({
      ...CHROMIUM_LAUNCH_OPTIONS,
      args: [
        ...CHROMIUM_LAUNCH_OPTIONS.args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraVideoPath}`,
        '--deny-permission-prompts',
      ],
    }),
});
