import type { PhotoResult, SharedFile } from '../../lib/gateways/types';

/** Draws a specimen document, in place of the camera and the photo library. */
export function renderSamplePhoto(): Promise<PhotoResult> {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 600 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.fillStyle = 'linen';
  context.fillRect(0, 0, 900, 600);
  context.fillStyle = 'lightsteelblue';
  context.fillRect(60, 170, 250, 330);
  for (const [index, width] of [420, 300, 360, 240, 400].entries())
    context.fillRect(360, 180 + index * 70, width, 26);
  context.fillStyle = 'midnightblue';
  context.font = 'bold 52px sans-serif';
  context.fillText('SPECIMEN DOCUMENT', 60, 110);
  const [, jpegBase64 = ''] = canvas.toDataURL('image/jpeg').split(',');
  return Promise.resolve({ status: 'picked', jpegBase64 });
}

/** Downloads the file, in place of the share sheet. */
export function downloadFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const data = encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

/** A phone's input has no focus outline or minimum width, and a multiline one grows with its text. */
export function addNativeInputStyles(): void {
  const textContent = 'input, textarea { outline: none; min-width: 0; } textarea { field-sizing: content; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
