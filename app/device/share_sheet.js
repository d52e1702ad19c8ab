import { Platform, Share } from 'react-native';

export const hasShareSheet = () => Platform.OS !== 'web' || Boolean(navigator.share);

/** Resolves to false if the sheet is known to have been closed unused. Android never says. */
export const openShareSheet = (message) =>
    Share.share({ message }).then(
        (result) => result?.action !== Share.dismissedAction,
        () => false,
    );
