import type { ThunkExtra } from '../thunkExtra';
import { baseApi } from './baseApi';
import { baseQuery } from './baseQuery';
import type { UploadedPhoto } from './generated';

const UPLOAD_TIMEOUT_MS = 60_000;

interface SendPhotoArg {
  uri: string;
  onProgress: (progress: number) => void;
}

/** The generated `uploadPhoto` sends JSON, and `fetch` reports no upload progress. */
export const photosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    sendPhoto: build.mutation<UploadedPhoto, SendPhotoArg>({
      async queryFn({ uri, onProgress }, api) {
        const { photos } = (api.extra as ThunkExtra).services;
        const result = await baseQuery(
          { url: '/photos', method: 'POST', timeout: UPLOAD_TIMEOUT_MS },
          api,
          { fetchFn: (request) => photos.sendFile(request as Request, uri, onProgress) },
        );
        return result.error ? { error: result.error } : { data: result.data as UploadedPhoto };
      },
    }),
  }),
});
