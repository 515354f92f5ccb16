import type { ExportFormat } from '../../audio/audio-engine';
import { AAC_BIT_RATE } from '../../audio/render-take';
import type { MixSettings } from '../../audio/settings';
import type { Project } from '../project';

/** Two channels of 24 bits. */
const WAV_FRAME_BYTES = 6;

export function estimateExportBytes(
  project: Project,
  mix: MixSettings,
  format: ExportFormat,
): number {
  const isVideo = project.kind === 'video';
  const reverbTailSec = mix.reverbMix > 0 && !isVideo ? mix.decaySec : 0;
  const bytesPerSec = format === 'wav' ? project.sampleRate * WAV_FRAME_BYTES : AAC_BIT_RATE / 8;
  const pictureBytes = format === 'mp4' && isVideo ? project.sourceBytes : 0;
  return pictureBytes + Math.round((project.durationSec + reverbTailSec) * bytesPerSec);
}
