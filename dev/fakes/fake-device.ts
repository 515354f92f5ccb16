import type { Device } from '../../src/native/device';
import type { Haptics } from '../../src/native/haptics';
import { FakeCalls } from './fake-calls';
import {
  createFakeDocumentPicker,
  createFakeShareSheet,
  type FakeDocumentPicker,
  type FakeShareSheet,
} from './fake-dialogs';
import { FakeDisk } from './fake-disk';
import { createFakeDspEngine, type FakeDspEngine } from './fake-dsp-engine';
import { createFakeFileStore, type FakePlatform } from './fake-file-store';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { FakeMediaFiles } from './fake-media';
import { createFakeMediaPlatform, type FakeMediaPlatform } from './fake-media-platform';
import { createFakePermissions, type FakePermissions } from './fake-permissions';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './fake-photo-library';
import { FakeRecorder } from './fake-recorder';
import {
  createFakeCamera,
  createFakeVideoPlayer,
  FakeGradientView,
  type FakeCamera,
  type FakeVideoPlayer,
} from './fake-views';
import { StorageFaults } from './storage-faults';

interface FakeDeviceOptions {
  platform?: FakePlatform;
  /** The parent of the document and cache directories. */
  containerDirectory?: string;
  disk?: FakeDisk;
}

/** A Device, with the controls that tests need. */
export interface FakeDevice extends Device {
  dspEngine: FakeDspEngine;
  mediaPlatform: FakeMediaPlatform;
  documentPicker: FakeDocumentPicker;
  photoLibrary: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
  permissions: FakePermissions;
  haptics: Haptics & { tickCount: number };
  camera: FakeCamera;
  /** Holds or fails a slow native call. */
  calls: FakeCalls;
  /** Inspects, damages or fills the storage. */
  disk: FakeDisk;
  /** Fails file and key-value operations. */
  faults: StorageFaults;
  recorder: FakeRecorder;
  videoPlayer: FakeVideoPlayer;
  /** Terminates this launch, and returns the device of the next one, with the same disk. */
  relaunch(): FakeDevice;
}

export function createFakeDevice({
  platform = 'ios',
  containerDirectory = '/container',
  disk = new FakeDisk(),
}: FakeDeviceOptions = {}): FakeDevice {
  const calls = new FakeCalls();
  const faults = new StorageFaults();
  const fileStore = createFakeFileStore(disk, faults, platform, containerDirectory);
  const files = new FakeMediaFiles(fileStore, disk);
  const recorder = new FakeRecorder(files, calls);
  const photoLibrary = createFakePhotoLibrary(files, calls);
  const videoPlayer = createFakeVideoPlayer();
  const haptics = {
    tickCount: 0,
    playTick(): void {
      haptics.tickCount++;
    },
  };

  return {
    dspEngine: createFakeDspEngine(files, calls),
    mediaPlatform: createFakeMediaPlatform(files, calls, recorder, photoLibrary),
    fileStore,
    keyValueStore: createFakeKeyValueStore(disk, faults),
    documentPicker: createFakeDocumentPicker(files, calls),
    photoLibrary,
    shareSheet: createFakeShareSheet(files, calls),
    permissions: createFakePermissions(),
    haptics,
    camera: createFakeCamera(recorder, platform === 'ios' ? 'mov' : 'mp4'),
    VideoView: videoPlayer.View,
    GradientView: FakeGradientView,
    calls,
    disk,
    faults,
    recorder,
    videoPlayer,
    relaunch() {
      faults.terminate();
      return createFakeDevice({ platform, containerDirectory, disk });
    },
  };
}
