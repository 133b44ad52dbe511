/** Shortens `text` to `maxLength` code points, including an ellipsis, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}
