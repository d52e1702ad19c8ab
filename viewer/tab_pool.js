/** Lets the tabs of one browser that hold shares of the same note pool them, in memory. Returns a way to stop. */
export function poolSharesAcrossTabs(flow) {
    let channel;
    let sentCount = 0;

    const send = (wantsReply) =>
        channel.postMessage({ links: flow.getState().shares.links.join(' '), wantsReply });

    function stop() {
        unsubscribe();
        channel?.close();
    }

    const unsubscribe = flow.subscribe(({ step, id, shares }) => {
        if (step === 'revealed' || step === 'gone') return stop();
        if (!shares || shares.links.length === sentCount) return;
        if (!channel) {
            channel = new BroadcastChannel(`shares:${id}`);
            channel.onmessage = ({ data }) => {
                if (data.wantsReply) send(false);
                flow.addShares(data.links, 'tab');
            };
        }
        send(sentCount === 0);
        sentCount = shares.links.length;
    });

    return stop;
}
