import { useState } from 'react';

import { getPhotoId } from '@/lib/files/filePaths';
import { describeUploadRefusal } from '@/lib/files/uploadMessages';
import type { PhotoSource } from '@/lib/services/files';
import { addPhoto, retryUpload } from '@/store/fileThunks';
import { useListUploadsQuery } from '@/store/queries/fileQueries';

import { useAction } from './useAction';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { usePhotoFile } from './usePhotoFile';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

const UNREADABLE_MESSAGE = 'Couldn’t open that photo. Try again, or choose another one.';

interface HorsePhotoField {
  isBusy: boolean;
  isCameraDenied: boolean;
  /** The horse has a photo that this phone has not downloaded yet. */
  isAwaitingDownload: boolean;
  errorMessage: string | null;
  refusal: { message: string; retry: () => void } | null;
  pickPhoto: (source: PhotoSource) => void;
  openSettings: () => void;
}

export function useHorsePhotoField(
  photoUri: string | null,
  onChange: (photoUri: string) => void,
): HorsePhotoField {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const openSettings = useOpenSystemSettings('Allow the camera for Hoofnote in your phone’s settings.');
  const { run, isRunning, errorMessage } = useAction();
  const [pickFailure, setPickFailure] = useState<'denied' | 'unreadable' | null>(null);
  const photoFile = usePhotoFile(photoUri);
  const upload = useListUploadsQuery().data?.find(({ id }) => photoUri && id === getPhotoId(photoUri));

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setPickFailure(null);
    const result = await files.pickPhoto(source).catch(() => ({ status: 'unreadable' as const }));
    if (result.status === 'picked') onChange(await dispatch(addPhoto(result.uri)));
    else if (result.status !== 'cancelled') setPickFailure(result.status);
  }

  return {
    isBusy: isRunning,
    isCameraDenied: pickFailure === 'denied',
    isAwaitingDownload: photoUri !== null && photoFile === null,
    errorMessage: pickFailure === 'unreadable' ? UNREADABLE_MESSAGE : errorMessage,
    refusal: upload?.refusal
      ? {
          message: describeUploadRefusal('This photo', upload.refusal),
          retry: () => run(() => dispatch(retryUpload(upload.id))),
        }
      : null,
    pickPhoto: (source) => run(() => pickPhoto(source)),
    openSettings,
  };
}
