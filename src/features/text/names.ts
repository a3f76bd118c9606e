/** The optional prefix is a word that is only the first half of a given name, as in عبد الله. */
const FIRST_NAME = /^(?:(?:عبد|أبو|ابو|أم|ام|abd|abdul|abdel|abu|umm)\s+)?\S*/i;

export function extractFirstName(fullName: string): string {
  return FIRST_NAME.exec(fullName)?.[0] ?? fullName;
}
