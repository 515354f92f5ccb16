import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Film from 'lucide-react-native/icons/film';
import { useState, type ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { TextButton } from '../../../components/TextButton';
import { useDevice } from '../../../context/app-context';
import { strings } from '../../../i18n';
import type { LibraryVideo } from '../../../native/photo-library';
import { VideoGrid } from '../components/VideoGrid';
import { useVideoPages } from '../hooks/useVideoPages';

interface VideoLibraryProps {
  isLimited: boolean;
  /** Offered when there is no video to show. */
  filesButton: ReactElement;
  onSelect(video: LibraryVideo): void;
}

export function VideoLibrary({
  isLimited,
  filesButton,
  onSelect,
}: VideoLibraryProps): ReactElement {
  const { photoLibrary } = useDevice();
  const { status, videos, loadNextPage, reloadVideos } = useVideoPages();
  const [hasSelectionFailed, setHasSelectionFailed] = useState(false);
  const text = strings.videoGrid;

  function editSelection(): void {
    setHasSelectionFailed(false);
    photoLibrary.editLimitedSelection().then(reloadVideos, () => setHasSelectionFailed(true));
  }

  const emptyViews = {
    loading: <Spinner label={text.loading} />,
    ready: (
      <CenteredContent>
        <Notice icon={Film} tone="tuned" {...(isLimited ? text.emptySelection : text.empty)}>
          {isLimited && <Button label={text.changeSelection} onPress={editSelection} />}
          {filesButton}
        </Notice>
      </CenteredContent>
    ),
    failed: (
      <CenteredContent>
        <Notice icon={CircleAlert} tone="error" {...text.failed}>
          <Button label={strings.common.tryAgain} onPress={reloadVideos} />
          {filesButton}
        </Notice>
      </CenteredContent>
    ),
  };

  return (
    <>
      {hasSelectionFailed && (
        <Banner tone="error" className="mx-4 mb-3" {...text.selectionFailed} />
      )}
      {videos.length === 0 ? (
        emptyViews[status]
      ) : (
        <>
          {isLimited && (
            <Banner tone="tuned" className="mx-4 mb-3" {...text.limited}>
              <TextButton
                label={text.change}
                fullLabel={text.changeSelection}
                onPress={editSelection}
              />
            </Banner>
          )}
          {status === 'failed' && (
            <Banner tone="error" className="mx-4 mb-3" {...text.failed}>
              <TextButton label={strings.common.tryAgain} onPress={reloadVideos} />
            </Banner>
          )}
          <VideoGrid videos={videos} onSelect={onSelect} onEndReached={loadNextPage} />
        </>
      )}
    </>
  );
}
