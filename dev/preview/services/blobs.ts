export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Returns an object URL, the preview's counterpart of a temporary file. */
export async function createTemporaryCopy(uri: string): Promise<string> {
  return URL.createObjectURL(await fetchBlob(uri));
}

export function copyIllustration(fileName: string): Promise<string> {
  return createTemporaryCopy(`/dev/illustrations/${fileName}`);
}

/** Resolves a video element that shows the first frame of `uri`. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // A canvas can draw the frame only after a seek.
    video.onloadeddata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`cannot decode video ${uri}`));
    video.preload = 'auto';
    video.src = uri;
  });
}
