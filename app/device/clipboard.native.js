import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const copyText = (text) => setStringAsync(text).catch(() => false);

export const pasteText = () => getStringAsync();
