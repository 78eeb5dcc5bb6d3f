import app from '../../app.json';

export const defaultServerUrl = app.serverUrl.replace(/\/+$/, '');
export const CAN_CHOOSE_SERVER = true;
