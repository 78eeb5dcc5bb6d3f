export const defaultServerUrl = location.origin;
export const CAN_CHOOSE_SERVER = false;
