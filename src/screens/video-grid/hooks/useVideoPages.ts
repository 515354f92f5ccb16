import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../../../context/app-context';
import type { LibraryVideo, VideoPage } from '../../../native/photo-library';

type LoadStatus = 'loading' | 'ready' | 'failed';

interface VideoPages {
  /** Of the latest request. */
  status: LoadStatus;
  videos: LibraryVideo[];
  loadNextPage(): void;
  /** Starts again from the first page. */
  reloadVideos(): void;
}

export function useVideoPages(): VideoPages {
  const { photoLibrary } = useDevice();
  const [request, setRequest] = useState<{ cursor?: string }>({});
  const [status, setStatus] = useState<LoadStatus>('loading');
  const [loaded, setLoaded] = useState<VideoPage>({ videos: [] });

  useEffect(() => {
    let isLatest = true;
    function addPage({ videos, nextCursor }: VideoPage): void {
      setLoaded(previous => ({
        // A video that is added between two requests makes the pages overlap.
        videos: request.cursor
          ? uniqBy([...previous.videos, ...videos], video => video.assetUri)
          : videos,
        nextCursor,
      }));
      setStatus('ready');
    }

    setStatus('loading');
    photoLibrary.listVideos(request.cursor).then(
      page => isLatest && addPage(page),
      () => isLatest && setStatus('failed'),
    );
    return () => {
      isLatest = false;
    };
  }, [photoLibrary, request]);

  // The library and the limited selection can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setRequest({});
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    status,
    videos: loaded.videos,
    loadNextPage() {
      if (status === 'ready' && loaded.nextCursor) {
        setRequest({ cursor: loaded.nextCursor });
      }
    },
    reloadVideos: () => setRequest({}),
  };
}
