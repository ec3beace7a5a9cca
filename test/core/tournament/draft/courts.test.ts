import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { Tournament } from '@/core/schemas/tournament';
import { diffDraft } from '@/core/tournament/commands/diffDraft';
import { releaseCourtNumbers, setCourtCount, setOpenCourts } from '@/core/tournament/draft/courts';
import { createDraft, editDraft, unwrap } from '@/test/support/tournaments';

const saved = createDraft('roundRobin', 4, { courts: 3 });

const listNumbers = ({ courts }: Tournament) => courts.map(({ number }) => number);

const applyCounts = (...counts: number[]) =>
  counts.reduce(
    (draft, count) => unwrap(setCourtCount(draft, saved, { count, newId: randomUUID })),
    saved,
  );

it('restores the saved courts when the count goes down and up again', () => {
  expect(applyCounts(1, 3)).toEqual(saved);
});

it('reuses the number of a court that was added and removed before saving', () => {
  expect(listNumbers(applyCounts(5, 3, 4))).toEqual([1, 2, 3, 4]);
});

it('keeps the numbers of the other courts when the first is removed', () => {
  expect(listNumbers(unwrap(setOpenCourts(saved, saved, saved.courts.slice(1))))).toEqual([2, 3]);
});

it('shows the numbers that saving assigns', () => {
  const extended = applyCounts(5);
  const keptCourts = extended.courts.filter(({ number }) => number !== 1 && number !== 4);
  const draft = unwrap(setOpenCourts(extended, saved, keptCourts));
  expect(editDraft(saved, ...unwrap(diffDraft(saved, draft))).courts).toEqual(draft.courts);
});

it('reopens a closed court before it adds one', () => {
  const closed = editDraft(saved, { type: 'closeCourt', courtId: saved.courts[0].id });
  expect(unwrap(setCourtCount(closed, closed, { count: 3, newId: randomUUID }))).toEqual(saved);
});

it('frees the numbers of the courts that a new tournament does not keep', () => {
  expect(releaseCourtNumbers(applyCounts(1)).lastCourtNumber).toBe(1);
});
