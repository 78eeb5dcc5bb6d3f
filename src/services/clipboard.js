import Clipboard from '@react-native-clipboard/clipboard';

/** @param {string} text */
export const copyText = async (text) => Clipboard.setString(text);
