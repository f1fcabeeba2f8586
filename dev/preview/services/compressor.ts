import type { CompressorService } from '../../../src/services/mediaTypes';
import { createTemporaryCopy, fetchBlob, loadVideo } from './blobs';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.8;

async function encodeJpeg(source: ImageBitmapSource): Promise<Blob> {
  const image = await createImageBitmap(source);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Videos are copied unchanged: a browser has no MP4 transcoder. */
export const compressor: CompressorService = {
  async compressPhoto(uri) {
    const jpeg = await encodeJpeg(await fetchBlob(uri));
    return new Uint8Array(await jpeg.arrayBuffer());
  },
  async compressVideo(uri, { onProgress, signal }) {
    const copyUri = await createTemporaryCopy(uri);
    signal.throwIfAborted();
    onProgress(1);
    return copyUri;
  },
  async createVideoPoster(uri) {
    return URL.createObjectURL(await encodeJpeg(await loadVideo(uri)));
  },
};
