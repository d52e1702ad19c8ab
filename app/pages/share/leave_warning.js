/** What would be lost by leaving with only `handedOver` of the links passed on; null if nothing. */
export function findLeaveWarning(t, { total, threshold, handedOver }) {
    if (handedOver === total) return null;
    if (total === 1) return { title: t('share.leave_title'), message: t('share.leave_message') };
    const counts = { handedOver, total, threshold };
    return handedOver < threshold
        ? { title: t('share.leave_locked_title'), message: t('share.leave_locked_message', counts) }
        : { title: t('share.leave_some_title'), message: t('share.leave_some_message', counts) };
}
