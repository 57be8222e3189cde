import { type FileUpload, listUploads } from '@/lib/database/fileUploads';
import { getPhotoPath } from '@/lib/files/filePaths';

import { requireAccount } from '../appContext';
import { journalApi, readDatabase } from './journalApi';

export const UPLOADS_TAG = { type: 'file', id: 'uploads' } as const;

export const { useFindPhotoFileQuery, useListUploadsQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    /** The URI of the phone's copy, or null until it is downloaded. */
    findPhotoFile: build.query<string | null, string>({
      queryFn: readDatabase((_database, photoId, context) =>
        context.services.files.findUri(getPhotoPath(requireAccount(context).userId, photoId)),
      ),
      providesTags: (_uri, _error, photoId) => [{ type: 'file', id: photoId }],
      // Cleanup may delete a file that nothing shows.
      keepUnusedDataFor: 5,
    }),
    listUploads: build.query<FileUpload[], void>({
      queryFn: readDatabase(listUploads),
      providesTags: [UPLOADS_TAG],
    }),
  }),
});
