import { pickPhotos, shrinkPhoto } from '@/services/native/photoPicking';
import type { PhotoService } from '@/services/photos';

/** Expo's picker and manipulator also run in a browser. Its permissions and uploads do not. */
export const browserPhotos: PhotoService = {
  async pickPhotos(source, maxCount) {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return source === 'camera' && state === 'denied' ? 'denied' : pickPhotos(source, maxCount);
  },
  shrinkPhoto,
  async sendFile(request, uri, onProgress) {
    const form = new FormData();
    form.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
    return new Promise((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      xhr.open(request.method, request.url);
      request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
      request.signal.onabort = () => xhr.abort();
      xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
      xhr.onerror = () => reject(new TypeError(`Upload to ${request.url} failed`));
      xhr.onabort = () => reject(request.signal.reason);
      xhr.send(form);
    });
  },
};
