export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoService {
  /** Resolves to no photos if the customer cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'denied'>;
  /** Converts any format to a small JPEG file, and returns its URI. */
  shrinkPhoto(photo: PickedPhoto): Promise<string>;
  /** Like `fetch`, with the file as the multipart field `file` and progress from 0 to 1. */
  sendFile(
    request: Request,
    uri: string,
    onProgress: (progress: number) => void,
  ): Promise<Response>;
}
