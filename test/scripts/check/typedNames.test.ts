import { expect, it } from 'vitest';
import type { LabelFault } from '@/scripts/check/labels/detector';
import { createTypedNameRule } from '@/scripts/check/labels/typedNames';
import { NAMES } from '@/scripts/screenshots/names';

const MAX_WORD_WIDTH = 180;
const rule = createTypedNameRule(NAMES.ordinary, MAX_WORD_WIDTH);

const isPermitted = (kind: LabelFault['kind'], text: string, width = MAX_WORD_WIDTH + 1) =>
  rule({ kind, text, words: text.split(' ').map((word) => ({ word, width })) });

it.each(['truncated', 'clipped', 'broken', 'wider than its field'] as const)(
  'rejects a label that is %s',
  (kind) => expect(isPermitted(kind, 'Aufschläge')).toBe(false),
);

it('permits an ellipsis in a person’s name', () => {
  expect(isPermitted('truncated', 'Rossi')).toBe(true);
});

it('rejects an ellipsis that also hides a label after the name', () => {
  expect(isPermitted('truncated', 'Rossi Signed')).toBe(false);
});

it('rejects an ellipsis in a team’s name', () => {
  expect(isPermitted('truncated', 'Northside')).toBe(false);
});

it('rejects a name that is clipped without an ellipsis', () => {
  expect(isPermitted('clipped', 'Rossi')).toBe(false);
});

it('permits a name that scrolls in its field', () => {
  expect(isPermitted('wider than its field', 'Harbour City')).toBe(true);
});

it('permits a break in a name only above maxWordWidth', () => {
  expect(isPermitted('broken', 'Northside', MAX_WORD_WIDTH + 1)).toBe(true);
  expect(isPermitted('broken', 'Northside', MAX_WORD_WIDTH)).toBe(false);
});
