import { skipToken } from '@reduxjs/toolkit/query';

import { getPhotoId } from '@/lib/files/filePaths';
import { useFindPhotoFileQuery } from '@/store/queries/fileQueries';

/** The URI of the phone's copy of a horse's photo: undefined while it is looked up, and null if there is none. */
export function usePhotoFile(photoUri: string | null): string | null | undefined {
  const { currentData } = useFindPhotoFileQuery(photoUri ? getPhotoId(photoUri) : skipToken);
  return photoUri ? currentData : null;
}
