/** Every answer of the API carries this header, so the app can tell it from a Wi-Fi login page. */
export const API_MARK_HEADER = 'dutylane-api';
export const IDEMPOTENCY_HEADER = 'idempotency-key';
