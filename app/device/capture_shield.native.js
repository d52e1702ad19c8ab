import { usePreventScreenCapture } from 'expo-screen-capture';
import { useId } from 'react';

/** Blocks screenshots and recordings while it is mounted. */
export default function CaptureShield() {
    usePreventScreenCapture(useId());
    return null;
}
