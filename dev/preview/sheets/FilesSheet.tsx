import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';

import type { MediaKind } from '../../../src/native/document-picker';
import { SAMPLE_SCORE } from '../../synthesis/scores';
import { synthesizeTake } from '../../synthesis/voice';
import { encodeWav } from '../../synthesis/wav';
import { Sheet } from './Sheet';

interface FilesSheetProps {
  kind: MediaKind;
  onClose(file?: File): void;
}

function createSampleFile(): File {
  return new File([encodeWav(synthesizeTake(SAMPLE_SCORE))], 'Sample take.wav');
}

export function FilesSheet({ kind, onClose }: FilesSheetProps): ReactElement {
  return (
    <Sheet title="Files" closeLabel="Cancel" onClose={onClose}>
      <section>
        <label>
          <FolderOpen />
          <span>
            Browse…
            <small>Choose {kind === 'audio' ? 'a recording' : 'a video'} on this computer</small>
          </span>
          <input
            type="file"
            accept={`${kind}/*`}
            onChange={event => onClose(event.target.files![0])}
          />
        </label>
        {kind === 'audio' && (
          <button onClick={() => onClose(createSampleFile())}>
            <Music />
            <span>
              Sample take<small>An off-pitch melody in A minor</small>
            </span>
          </button>
        )}
      </section>
    </Sheet>
  );
}
