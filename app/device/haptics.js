import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// A device that cannot vibrate is no failure.
const buzz = (type) => notificationAsync(type).catch(() => {});

export const signalReveal = () => buzz(NotificationFeedbackType.Success);
export const signalBurn = () => buzz(NotificationFeedbackType.Warning);
