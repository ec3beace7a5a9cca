import { getHeapStatistics } from 'node:v8';
import type { MatchEvent } from '@/core/schemas/event';

export const MB = 1_000_000;

/** A parsed `{}` takes this much heap, for three characters of JSON. */
const BYTES_PER_VALUE = 64;
/** The heap that a log takes with its replay and its public view, for each byte of its size. */
const HEAP_BYTES_PER_LOG_BYTE = 2.5;
/** For the young generation, the code and the requests in progress. */
const RESERVED_HEAP = 128 * MB;

const availableHeap = Math.max(getHeapStatistics().heap_size_limit - RESERVED_HEAP, 64 * MB);
const totalLogSize = availableHeap / HEAP_BYTES_PER_LOG_BYTE;

/** The total size of the cached logs. 90 MB is a thousand matches late in their fifth set. */
export const MAX_CACHED_LOG_SIZE = Math.floor(Math.min(0.3 * totalLogSize, 90 * MB));

/** The total size of the logs that public pages show. */
export const MAX_SHOWN_LOG_SIZE = Math.floor(0.5 * totalLogSize);

const countValues = (container: object): number =>
  Object.values(container).reduce<number>(
    (count, value) => count + 1 + (value && typeof value === 'object' ? countValues(value) : 0),
    0,
  );

/** The size of `events` for limits and quotas: their JSON, plus `BYTES_PER_VALUE` a payload value. */
export const measureEvents = (events: readonly MatchEvent[]) =>
  events.reduce(
    (size, event) =>
      size + JSON.stringify(event).length + BYTES_PER_VALUE * countValues(event.payload),
    0,
  );
