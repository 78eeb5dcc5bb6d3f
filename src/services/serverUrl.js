import app from '../../app.json';

export const serverUrl = app.serverUrl.replace(/\/+$/, '');
export const SERVER_URL_SETTING = '"serverUrl" in app.json';
