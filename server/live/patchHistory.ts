import type { JSONPatchDocument } from 'immutable-json-patch';

/** Covers the time from a page's HTML to its socket on a slow network, and several polls. */
const MAX_AGE_MS = 30_000;
const MAX_TOTAL_BYTES = 64 * 1024;

interface Entry {
  /** The version of the view that `patch` applies to. */
  baseVersion: string;
  /** Serialized, which takes a fraction of the heap. */
  patch: string;
  createdAt: number;
}

/** The latest consecutive patches of one channel. */
export class PatchHistory {
  private entries: Entry[] = [];

  add(baseVersion: string, patch: JSONPatchDocument) {
    this.entries.push({ baseVersion, patch: JSON.stringify(patch), createdAt: Date.now() });
    this.evictOldest();
  }

  clear() {
    this.entries = [];
  }

  /** Returns the patch from `version` to the latest view, or null if `version` is not retained. */
  getPatchSince(version: string): JSONPatchDocument | null {
    this.evictOldest();
    const index = this.entries.findLastIndex(({ baseVersion }) => baseVersion === version);
    if (index < 0) return null;
    return this.entries.slice(index).flatMap(({ patch }): JSONPatchDocument => JSON.parse(patch));
  }

  private evictOldest() {
    const minCreatedAt = Date.now() - MAX_AGE_MS;
    let totalBytes = 0;
    const lastEvictedIndex = this.entries.findLastIndex(({ patch, createdAt }) => {
      totalBytes += patch.length;
      return totalBytes > MAX_TOTAL_BYTES || createdAt < minCreatedAt;
    });
    this.entries.splice(0, lastEvictedIndex + 1);
  }
}
