import type { LibraryVideo, PhotoLibrary } from '../../../src/native/photo-library';
import { probeMedia } from '../media/probe';
import { renderThumbnail } from '../media/thumbnail';
import type { LibraryFile } from '../server/storage-functions';
import { PhotosSheet } from '../sheets/PhotosSheet';
import { showOtherApp } from '../sheets/show-sheet';
import { getFileUrl, writeFile } from '../transport/files';
import { host } from '../transport/host';

const THUMBNAIL_SIZE_PX = 320;

const { libraryDirectory } = await host.getDirectories();
const videosByPath = new Map<string, LibraryVideo>();

function createVideoPath(): string {
  return `${libraryDirectory}/${crypto.randomUUID()}.mp4`;
}

/** A video that the browser cannot read is still listed, so that importing it gives the app's message. */
async function describeVideo({ path, sizeBytes, createdAt }: LibraryFile): Promise<LibraryVideo> {
  const [info, thumbnail] = await Promise.allSettled([
    probeMedia(path),
    renderThumbnail(path, 0, THUMBNAIL_SIZE_PX),
  ]);
  const video = {
    assetUri: path,
    thumbnailUri: thumbnail.status === 'fulfilled' ? URL.createObjectURL(thumbnail.value) : '',
    durationSec: info.status === 'fulfilled' ? info.value.durationSec : 0,
    sizeBytes,
    createdAt,
  };
  videosByPath.set(path, video);
  return video;
}

async function listVideoUrls(): Promise<string[]> {
  return (await host.listLibraryFiles()).map(file => getFileUrl(file.path));
}

async function addVideos(files: File[]): Promise<string[]> {
  await Promise.all(files.map(file => writeFile(createVideoPath(), file)));
  return listVideoUrls();
}

export async function openPhotos(): Promise<void> {
  const videoUrls = await listVideoUrls();
  await showOtherApp(onClose => (
    <PhotosSheet initialVideoUrls={videoUrls} addVideos={addVideos} onClose={onClose} />
  ));
}

export const photoLibrary: PhotoLibrary = {
  async listVideos() {
    const files = await host.listLibraryFiles();
    return {
      videos: await Promise.all(
        files.map(file => videosByPath.get(file.path) ?? describeVideo(file)),
      ),
    };
  },
  editLimitedSelection: openPhotos,
  saveVideo: path => host.copyFile(path, createVideoPath()),
};
