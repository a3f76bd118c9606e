/** Counts code points, as the server does: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function isTooLong(text: string, maxLength: number): boolean {
  return countCharacters(text) > maxLength;
}
