/** The confirmations that make a report acknowledged by the community. */
export const ACKNOWLEDGEMENT_CONFIRM_COUNT = 5;

export const MAX_UPDATE_CODE_POINTS = 500;
