import type { MediaPlatform } from '../../../src/native/audio-module';
import { getRecordingStatus, recordAudio, stopRecording } from '../media/audio-recorder';
import { decodeAudio } from '../media/decode';
import { createStillVideo, replaceVideoAudio, writeMp4 } from '../media/encode';
import { measureAudioDuration, probeMedia } from '../media/probe';
import { getOutputLatencySec, startOutput, stopOutput } from '../media/speaker';
import { cancelTask, runTask } from '../media/tasks';
import { renderThumbnail } from '../media/thumbnail';
import { getCameraPeakDb } from '../media/video-recorder';
import { writeFile } from '../transport/files';
import { host } from '../transport/host';

export const mediaPlatform: MediaPlatform = {
  probeMedia,
  measureAudioDuration,
  decodeAudio: (taskId, request, onProgress) =>
    runTask(taskId, onProgress, report => decodeAudio(request, report)),
  encodeAudio: (taskId, request, onProgress) =>
    runTask(taskId, onProgress, report => writeMp4(request, report)),
  replaceVideoAudio: (taskId, videoPath, request, onProgress) =>
    runTask(taskId, onProgress, report => replaceVideoAudio(videoPath, request, report)),
  createStillVideo: (taskId, request, onProgress) =>
    runTask(taskId, onProgress, report => createStillVideo(request, report)),
  // A library video's assetUri is its path.
  copyLibraryVideo: (taskId, assetUri, outputPath, onProgress) =>
    runTask(taskId, onProgress, () => host.copyFile(assetUri, outputPath)),
  cancelTask,
  createThumbnail: async (videoPath, timeSec, maxSizePx, outputPath) =>
    writeFile(outputPath, await renderThumbnail(videoPath, timeSec, maxSizePx)),
  recordAudio,
  stopRecording,
  getRecordingStatus,
  getCameraPeakDb,
  startOutput,
  stopOutput,
  getOutputLatencySec,
  // A desktop keeps recording and exporting with its screen off.
  setKeepAwake() {},
};
