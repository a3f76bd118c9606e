import { File, UploadType } from 'expo-file-system';

import type { PhotoService } from '../photos';
import { pickPhotos, shrinkPhoto } from './photoPicking';

export const nativePhotos: PhotoService = {
  pickPhotos,
  shrinkPhoto,
  async sendFile(request, uri, onProgress) {
    const { body, status } = await new File(uri).upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers: Object.fromEntries(request.headers),
      // A background session would wait for connectivity instead of failing.
      sessionType: 'foreground',
      signal: request.signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return new Response(body, { status });
  },
};
