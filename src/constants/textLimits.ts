/** The server's limits on what customers type, in characters. */
export const MAX_ITEM_DESCRIPTION_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 1_000;
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PLACE_NAME_LENGTH = 40;
export const MAX_QUERY_LENGTH = 1_000;
export const MAX_REASON_LENGTH = 200;
export const MAX_REPORT_LENGTH = 1_000;
export const MAX_REVIEW_LENGTH = 500;
