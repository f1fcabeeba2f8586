export const SEARCH_DEBOUNCE_MS = 300;
export const MAX_PLACE_SEARCH_LENGTH = 100;
/** Fits the whole text that sharing a report produces. */
export const MAX_REPORT_SEARCH_LENGTH = 500;

export const AREA_OUTSIDE_GHANA_MESSAGE = 'Choose an area in Ghana.';
