import type { ErrorCode } from '../../native/errors';

interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do. */
  message: string;
}

export const errors: Record<ErrorCode, ErrorText> = {
  'audio-unavailable': {
    title: 'Sound is in use.',
    message: 'End your call or close the other audio app, then try again.',
  },
  'camera-unavailable': {
    title: "The camera isn't available.",
    message: 'Close other camera apps and try again, or record just your voice.',
  },
  cancelled: {
    title: 'You stopped this before it finished.',
    message: 'Start it again whenever you like.',
  },
  'cloud-only': {
    title: "This video isn't on your phone yet.",
    message: 'Open it in Photos so that it downloads, then try again.',
  },
  'corrupt-analysis': {
    title: 'This take needs another listen.',
    message: 'Your recording is safe. Analyze it again to carry on.',
  },
  'empty-recording': {
    title: 'Nothing was recorded.',
    message: 'Try again, and sing for a moment before you stop.',
  },
  'file-missing': {
    title: "The recording can't be found.",
    message: 'Its file is no longer on this phone. Import the original again.',
  },
  interrupted: {
    title: 'That was interrupted.',
    message: 'Try again, and keep Tunefinch open until it finishes.',
  },
  'io-failed': {
    title: "Your phone's storage didn't respond.",
    message: 'Check that you have some free space, then try again.',
  },
  'newer-format': {
    title: 'This project is from a newer Tunefinch.',
    message: 'Update the app to open it. The project has not been changed.',
  },
  'no-audio': {
    title: 'This video has no audio.',
    message: 'Choose a video that has singing in it.',
  },
  'photos-denied': {
    title: "Tunefinch can't save to Photos.",
    message: 'Allow access in Settings, or use Share or Files instead.',
  },
  'storage-full': {
    title: 'Your phone is out of space.',
    message: 'Free up some space, then try again.',
  },
  'too-long': {
    title: 'Media must be 4 minutes or shorter.',
    message: 'Trim it first, or choose a shorter one.',
  },
  unknown: {
    title: 'Something went wrong.',
    message: 'Your recordings are safe. Please try again.',
  },
  'unsupported-format': {
    title: "This file format can't be opened.",
    message: 'Choose an m4a, wav, mp3 or aac file, or a video from your camera.',
  },
};
