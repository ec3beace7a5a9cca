import { expect, test } from 'vitest';
import {
  formatDate,
  formatDuration,
  formatNumber,
  formatPercent,
  formatRecentDay,
  formatTime,
} from '@/lib/i18n/format';
import { capitals, dropTrailingParts, matchesSearch, sortByName } from '@/lib/i18n/text';
import { translatorFor } from '@/lib/i18n/catalogues';

const t = translatorFor('en');

test('a time is shown in the zone asked for, across the change to summer time', () => {
  expect(formatTime('en', '2027-03-28T00:30:00.000Z', 'Europe/Berlin')).toBe('01:30');
  expect(formatTime('en', '2027-03-28T01:30:00.000Z', 'Europe/Berlin')).toBe('03:30');
});

test('a calendar day is the same in every zone', () => {
  expect(formatDate('de', '2027-03-14', 'America/Los_Angeles')).toBe('14. März 2027');
});

test('recent days go by the calendar, not by hours passed', () => {
  const now = new Date(2027, 2, 17, 0, 5);
  const day = (date, language = 'en') =>
    formatRecentDay(t, language, new Date(2027, 2, date, 23, 55), now);
  expect([17, 16, 14, 10, 18].map((date) => day(date))).toEqual([
    'Today',
    'Yesterday',
    'Sunday',
    '10 Mar 2027',
    '18 Mar 2027',
  ]);
  expect(day(14, 'ru')).toBe('Воскресенье');
});

test('a duration is rounded before it is split into hours', () => {
  expect([0, 24.4, 59.6, 108].map((minutes) => formatDuration(t, minutes * 60_000))).toEqual([
    '0 min',
    '24 min',
    '1 h 0 min',
    '1 h 48 min',
  ]);
});

test('numbers, capitals and order follow the language', () => {
  expect(formatNumber('de', 1.25, 3)).toBe('1,250');
  expect(formatPercent('tr', 0.625)).toBe('%63');
  expect(capitals('tr', 'diziliş ışık')).toBe('DİZİLİŞ IŞIK');
  const teams = ['Łódź', 'Mielec 10', 'lublin', 'Mielec 2'].map((name) => ({ name }));
  expect(sortByName('pl', teams).map(({ name }) => name)).toEqual([
    'lublin',
    'Łódź',
    'Mielec 2',
    'Mielec 10',
  ]);
});

test('search ignores case, accents and the order of words', () => {
  expect(matchesSearch(' lodz  ISIK', 'Işık', 'Łódź')).toBe(true);
  expect(matchesSearch('орел', 'Орёл')).toBe(true);
  expect(matchesSearch('alder/brandt', 'Alder / Brandt')).toBe(true);
  expect(matchesSearch('lodz zenit', 'Işık', 'Łódź')).toBe(false);
});

test.each([
  [20, '13 · Women · Semi-final'],
  [8, '13 · Women'],
  [0, '13'],
])('drops whole parts of a dotted text to fit %d ems', (maxWidth, expected) => {
  expect(dropTrailingParts('13 · Women · Semi-final', maxWidth)).toBe(expected);
});
