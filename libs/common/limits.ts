export const MIN_ACTIVE_COMMITMENT_COUNT = 3;
export const MAX_ACTIVE_COMMITMENT_COUNT = 5;

// Text lengths are counted in code points after trimming.
export const MIN_COMMITMENT_TEXT_LENGTH = 3;
export const MAX_COMMITMENT_TEXT_LENGTH = 80;
export const MAX_ENTRY_TITLE_LENGTH = 100;
export const MAX_LINE_ENTRY_LENGTH = 280;
export const MAX_LONG_ENTRY_LENGTH = 20_000;

export const MAX_BACKUP_BYTE_COUNT = 100_000_000;
