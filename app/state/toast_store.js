import { create } from 'zustand';

/** `key` names a message in the locales. */
export const useToast = create(() => ({ key: null }));

export const showToast = (key) => useToast.setState({ key });

export const reportStorageFailure = () => showToast('errors.storage');
