// Regenerates the committed images from src/theme/logo.ts. Needs rsvg-convert and ffmpeg.

import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { FINCH_SVG, LOGO_BACKGROUND_COLOR, ROUND_LOGO_SVG } from '../../src/theme/logo';

const IOS_IMAGE_DIRECTORY = 'ios/Tunefinch/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_SIZE_PT = 96;
/** Longer than the longest take with the longest reverb tail. */
const STILL_VIDEO_DURATION_SEC = 260;

const SQUARE_ICON = `<rect width="100" height="100" fill="${LOGO_BACKGROUND_COLOR}" />${FINCH_SVG}`;
/** Launchers show the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_FOREGROUND = `<svg viewBox="-25 -25 150 150">${FINCH_SVG}</svg>`;

function renderSvg(
  content: string,
  sizePx: number,
  outputPath: string,
  outputOptions = '-pix_fmt rgba',
): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">${content}</svg>`;
  const options = `-v error -y -f png_pipe -i - -bitexact ${outputOptions}`;
  mkdirSync(dirname(outputPath), { recursive: true });
  const png = execFileSync('rsvg-convert', { input: svg });
  execFileSync('ffmpeg', [...options.split(' '), outputPath], { input: png });
}

// The App Store rejects an icon with an alpha channel.
renderSvg(
  SQUARE_ICON,
  1024,
  `${IOS_IMAGE_DIRECTORY}/AppIcon.appiconset/icon.png`,
  '-pix_fmt rgb24',
);
for (const scale of [2, 3]) {
  const outputPath = `${IOS_IMAGE_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`;
  renderSvg(ROUND_LOGO_SVG, LAUNCH_LOGO_SIZE_PT * scale, outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`;
  renderSvg(ADAPTIVE_FOREGROUND, 108 * scale, outputPath);
}
renderSvg(
  ROUND_LOGO_SVG,
  LAUNCH_LOGO_SIZE_PT * ANDROID_DENSITIES.xxxhdpi,
  `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/launch_logo.png`,
);

// Without B-frames, MediaPlatform can cut the video after any packet.
renderSvg(
  SQUARE_ICON,
  720,
  'modules/audio-engine/assets/still-picture.mp4',
  [
    '-vf scale=out_color_matrix=bt709,format=yuv420p,loop=-1:1,setpts=N/5/TB -r 5',
    `-t ${STILL_VIDEO_DURATION_SEC} -c:v libx264 -profile:v main -bf 0 -g 50 -crf 30`,
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -movflags +faststart',
  ].join(' '),
);
