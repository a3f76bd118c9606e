export const MAX_MESSAGE_LENGTH = 1_000;

/** Removes what the server would strip or refuse: outer white space and the NUL character. */
export function cleanMessageBody(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Counts code points, as the server does: an emoji is one character, not two. */
export function countCharacters(body: string): number {
  return [...body].length;
}
