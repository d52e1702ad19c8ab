/** Browsers have no way to block screenshots. */
export default function CaptureShield() {
    return null;
}
