import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';

import { Sheet } from './Sheet';

interface PhotosSheetProps {
  initialVideoUrls: string[];
  /** Resolves with the URLs of the whole library. */
  addVideos(files: File[]): Promise<string[]>;
  onClose(): void;
}

export function PhotosSheet({
  initialVideoUrls,
  addVideos,
  onClose,
}: PhotosSheetProps): ReactElement {
  const [videoUrls, setVideoUrls] = useState(initialVideoUrls);
  // Closing waits for the copy, so that the app never lists a partial file.
  const pendingCopy = useRef(Promise.resolve());

  return (
    <Sheet title="Photos" closeLabel="Done" onClose={() => pendingCopy.current.finally(onClose)}>
      <section>
        <label>
          <Plus />
          <span>
            Add videos…<small>Copy them from this computer</small>
          </span>
          <input
            type="file"
            accept="video/*"
            multiple
            onChange={event => {
              pendingCopy.current = addVideos([...event.target.files!]).then(setVideoUrls);
            }}
          />
        </label>
      </section>
      {videoUrls.length === 0 && <p>Videos that you add or save from Tunefinch appear here.</p>}
      <div className="sheet-videos">
        {videoUrls.map(url => (
          <video key={url} src={url} preload="metadata" controls />
        ))}
      </div>
    </Sheet>
  );
}
