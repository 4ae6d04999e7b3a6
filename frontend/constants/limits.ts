export const DEVICE_CODE_LENGTH = 8;
export const DEVICE_LABEL_MAX_LENGTH = 30;
export const TICKET_CODE_MAX_LENGTH = 256;
export const CODE_SUFFIX_LENGTH = 6;
export const BYPASS_NOTE_MAX_LENGTH = 200;

export const PIN_LENGTH = 4;
export const PIN_MAX_FAILURE_COUNT = 5;

export const SEARCH_MIN_LENGTH = 3;
export const SEARCH_MAX_LENGTH = TICKET_CODE_MAX_LENGTH;
export const SEARCH_MAX_RESULT_COUNT = 50;
export const SCAN_LOG_PAGE_SIZE = 50;

export const UPLOAD_BATCH_SIZE = 50;
export const UPLOAD_MAX_FAILURE_COUNT = 10;
