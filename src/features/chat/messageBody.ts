/** Removes what the server would strip or refuse: outer white space and the NUL character. */
export function cleanMessageBody(text: string): string {
  return text.replaceAll('\0', '').trim();
}
