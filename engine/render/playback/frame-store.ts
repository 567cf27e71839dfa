import { type CachedFrame, disposeFrame, getFrameByteCount } from "./cached-frame";

/** The result of `FrameSource.getFrameKey`, or the frame index in a source without that method. */
export type FrameKey = string | number;

export interface StoredFrame {
  readonly key: FrameKey;
  readonly frame: CachedFrame;
  /** One of the indexes at which the frame shows. */
  readonly frameIndex: number;
}

/** Owns cached frames and counts their bytes. */
export interface FrameStore {
  readonly entries: ReadonlyMap<FrameKey, StoredFrame>;
  getByteCount(): number;
  /** Replaces the entry that has the same key. */
  setEntry(entry: StoredFrame): void;
  removeEntry(entry: StoredFrame): void;
}

export function createFrameStore(): FrameStore {
  const entries = new Map<FrameKey, StoredFrame>();
  let byteCount = 0;

  return {
    entries,
    getByteCount: () => byteCount,
    setEntry(entry) {
      const previousFrame = entries.get(entry.key)?.frame ?? [];
      entries.set(entry.key, entry);
      byteCount += getFrameByteCount(entry.frame) - getFrameByteCount(previousFrame);
      if (previousFrame !== entry.frame) disposeFrame(previousFrame);
    },
    removeEntry({ key, frame }) {
      entries.delete(key);
      byteCount -= getFrameByteCount(frame);
      disposeFrame(frame);
    },
  };
}
