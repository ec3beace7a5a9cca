import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { fold } from './fold';
import { BULLET, cellsOf, OTHER_DATA, readPaste, type PastedLine } from './pastedLines';
import { headsNames, mentionsList, TEAM_HEADINGS } from './vocabulary';

/** Not the comma, which is at home in a pair's name: "Berg, Holm". */
const SEPARATORS = ['\t', ';'];

const ORDINAL = /^#?(\d{1,3})(?:\s?[.):,;\-–]\s?|\s)/;

const ordinalOf = (row?: PastedLine) => Number(ORDINAL.exec(row?.text ?? '')?.[1]);

/** The first line of a numbered list. Where nothing counts up, a number is part of its name: 1. FC Köln. */
function firstNumbered(lines: PastedLine[]) {
  const list = lines.filter(({ text }) => ORDINAL.test(text));
  const steps = lines.filter((row, index) => ordinalOf(row) === ordinalOf(lines[index - 1]) + 1);
  const isList = ordinalOf(list[0]) === 1 || list.length > Math.max(2, lines.length / 2);
  return isList && steps.length >= Math.max(1, (list.length - 1) / 2) ? list[0] : undefined;
}

const headsTeams = (text: string) => TEAM_HEADINGS.some((heads) => heads(text));

/** "Teams", "Player 1 | Player 2", or "Harbour Open 2027" set apart from a list without gaps. */
function isTitle({ line, text, cells }: PastedLine, index: number, lines: PastedLine[]) {
  const [next = 0, after] = lines.slice(1, 3).map((row) => row.line);
  const standsApart = index === 0 && next > line + 1 && after === next + 1;
  return (
    headsTeams(text) ||
    (index === 0 && lines.length > 1 && mentionsList(text)) ||
    (cells.length > 1 && cells.every(headsNames)) ||
    (standsApart && /\b20[2-9]\d\b/.test(text))
  );
}

/** Two cells make a pair, but a seed or an address after the name is none of it. */
const nameFrom = (cells: string[]) =>
  cells
    .filter((cell, index) => index === 0 || !(OTHER_DATA.test(cell) || /^\d+$/.test(cell)))
    .join(' / ');

/** A row's name, or undefined for a heading. */
function nameReader(lines: PastedLine[]): (row: PastedLine) => string | undefined {
  const byComma = ({ text }: PastedLine) => cellsOf(text, [',']);
  for (const split of [({ cells }: PastedLine) => cells, byComma]) {
    const header = lines
      .slice(0, 5)
      .find((row) => split(row).length > 1 && split(row).some(headsTeams));
    if (!header) continue;
    const column = TEAM_HEADINGS.map((heads) => split(header).findIndex(heads)).find(
      (at) => at >= 0,
    );
    return (row) => (row.line > header.line ? (split(row)[column ?? 0] ?? '') : undefined);
  }

  const numbered = firstNumbered(lines);
  const start = numbered?.line ?? (lines.slice(0, 3).findLast(isTitle)?.line ?? 0) + 1;
  return ({ line, text, cells }) => {
    if (line < start || text.endsWith(':')) return undefined;
    const row = cells.filter(Boolean).join('\t');
    return nameFrom(row.replace(numbered ? ORDINAL : BULLET, '').split('\t')).replace(/,+$/, '');
  };
}

/** Reads team names pasted one a line, to stand beside the names `kept`. */
export const readTeamNames = (text: string, kept: readonly string[] = []) =>
  readPaste<{ name: string }>(text, SEPARATORS, (lines) => {
    const nameIn = nameReader(lines);
    const taken = new Set(kept.map(fold));
    return (line) => {
      const name = nameIn(line);
      if (name === undefined) return 'heading';
      if (!name) return 'noName';
      if (name.length > MAX_NAME_LENGTH) return 'longName';
      if (taken.has(fold(name))) return 'nameTaken';
      taken.add(fold(name));
      return { name };
    };
  });
