export interface TabHandlers {
  /** A newer tab has opened. Resolves once this one has made its last write. */
  onTakenOver: () => Promise<void>;
  /** An older tab has made its last write, which may have come after this one's first read. */
  onHandedOver: () => void;
}

/** Makes this tab the only one that writes. Returns the way to stop listening. */
export function takeOverTabs(channelName: string, { onTakenOver, onHandedOver }: TabHandlers) {
  const channel = new BroadcastChannel(channelName);
  channel.onmessage = async ({ data }) => {
    if (data === 'handedOver') return onHandedOver();
    channel.onmessage = null;
    await onTakenOver();
    channel.postMessage('handedOver');
  };
  channel.postMessage('takingOver');
  return () => channel.close();
}
