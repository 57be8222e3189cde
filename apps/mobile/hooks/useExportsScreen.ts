import type { SavedExport } from '@/lib/export/exportFiles';
import type { StoredFile } from '@/lib/files/fileRequests';
import { useListUploadsQuery } from '@/store/queries/fileQueries';
import { useListStoredExportsQuery } from '@/store/queries/remoteApi';

import type { QueryState } from './queryState';
import { useAppSelector } from './useStore';

export type ServerState = 'loading' | 'loaded' | 'offline' | 'failed';

interface ExportsScreen {
  query: QueryState;
  /** Exports that the server lacks. */
  localExports: SavedExport[];
  storedExports: StoredFile[];
  serverState: ServerState;
  retry: () => void;
}

export function useExportsScreen(): ExportsScreen {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const uploadsQuery = useListUploadsQuery();
  const storedQuery = useListStoredExportsQuery(undefined, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });

  function getServerState(): ServerState {
    if (!isOnline) return 'offline';
    if (storedQuery.isError) return 'failed';
    return storedQuery.data ? 'loaded' : 'loading';
  }

  const serverState = getServerState();
  return {
    query: uploadsQuery,
    localExports: (uploadsQuery.data ?? []).filter((upload) => upload.contentType === 'text/csv'),
    storedExports: (serverState === 'loaded' && storedQuery.data) || [],
    serverState,
    retry: () => void storedQuery.refetch(),
  };
}
