export const serverUrl = location.origin;
export const SERVER_URL_SETTING = "the server's PUBLIC_URL";
