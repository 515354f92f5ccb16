import { AppError } from '../../../src/native/errors';
import { getFileUrl } from '../transport/files';

/**
 * An upright JPEG of the frame near `timeSec`, at most `maxSizePx` on each side. A video element
 * also decodes streams that start without an IDR frame, which WebCodecs refuses.
 */
export async function renderThumbnail(
  videoPath: string,
  timeSec: number,
  maxSizePx: number,
): Promise<Blob> {
  const video = document.createElement('video');
  try {
    await new Promise(resolve => {
      // A seek before the first frame is decoded can end with no frame to draw.
      video.onloadeddata = () => (video.currentTime = timeSec);
      video.onseeked = resolve;
      video.onerror = resolve;
      video.src = getFileUrl(videoPath);
    });
    const { videoWidth, videoHeight } = video;
    if (video.error || videoWidth === 0) {
      throw new AppError('unsupported-format', `the browser cannot decode videoPath ${videoPath}`);
    }
    const scale = Math.min(1, maxSizePx / Math.max(videoWidth, videoHeight));
    const canvas = new OffscreenCanvas(scale * videoWidth, scale * videoHeight);
    canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg' });
  } finally {
    // Releases the decoder and the connection.
    video.removeAttribute('src');
    video.load();
  }
}
