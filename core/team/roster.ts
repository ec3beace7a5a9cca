import { MAX_ROSTER } from '@/core/schemas/team';
import { cellsOf, readPaste, type PastedLine } from './pastedLines';
import { isMark, playerInCells, playerInColumns, type PastedPlayer } from './playerLine';
import {
  headsNames,
  headsNumbers,
  headsRoles,
  headsShirts,
  isCaptain,
  isLibero,
  isTotal,
  isYes,
  mentionsList,
  mentionsTeam,
} from './vocabulary';

const SEPARATORS = ['\t', ';', '|', ','];

const headsNumber = (cell: string) => headsShirts(cell) || headsNumbers(cell);
const headsName = (cell: string) =>
  headsNames(cell) && !headsNumber(cell) && !headsRoles(cell) && !mentionsTeam(cell);

const isHeader = ({ cells }: PastedLine) =>
  cells.some(headsNumber) && cells.some(headsName) && typeof playerInCells(cells) === 'string';

/** The columns that may hold the shirt: a table can also number its rows and list licences. */
function shirtColumns(header: string[], rows: PastedLine[]) {
  const tests = [
    (column: number) => headsShirts(header[column] ?? ''),
    (column: number) => rows.some(({ cells }) => /^\D*\d\d?\D*$/.test(cells[column] ?? '')),
    (column: number) => rows.some(({ cells }, row) => parseInt(cells[column] ?? '') !== row + 1),
  ];
  return tests.reduce(
    (columns, test) => (columns.some(test) ? columns.filter(test) : columns),
    header.flatMap((cell, column) => (headsNumber(cell) ? [column] : [])),
  );
}

function tableReader(header: PastedLine, lines: PastedLine[]) {
  const rows = lines.filter(({ line }) => line > header.line);
  const separators = [...SEPARATORS.filter((each) => header.raw.includes(each)), ...SEPARATORS];
  const [shirt = 0, rival] = shirtColumns(header.cells, rows);
  const columns = (heads: (cell: string) => boolean) =>
    new Set(header.cells.flatMap((cell, column) => (heads(cell) ? [column] : [])));
  const names = columns(headsName);
  const roles = columns(headsRoles);
  const ticks = columns((cell) => isLibero(cell) || isCaptain(cell));

  return (row: PastedLine) => {
    if (row.line <= header.line || row.text === header.text) return 'heading';
    const cells = cellsOf(row.raw, separators);
    if (cells.length === 1) return playerInCells(cells);
    if (rival !== undefined) return 'twoNumbers';
    const marks = cells.flatMap((cell, column) => {
      const heading = header.cells[column];
      if (heading && ticks.has(column)) return isYes(cell) || /[✓✔+]/.test(cell) ? heading : cell;
      return !heading || roles.has(column) ? cell : [];
    });
    // A name in the last column can run over it: 7,Berg, Anna
    const last = header.cells.length - 1;
    const isName = (cell: string, column: number) =>
      column > last
        ? names.has(last) && row.raw.includes(`, ${cell}`) && !isMark(cell) && !/\d|@/.test(cell)
        : names.has(column);
    return playerInColumns(cells[shirt] ?? '', cells.filter(isName), marks);
  };
}

/** "Harbour City 2", unless the players below are written that way too. */
function isNumberedTitle({ cells }: PastedLine, below: PastedLine[]) {
  const leadsWithNumber = (row: PastedLine) => /^\W*\d/.test(row.text);
  const hasNumberCell = (row: PastedLine) => row.cells.some((cell) => /^\d+$/.test(cell));
  const [first = '', second] = cells.filter(Boolean);
  return (
    /^[^\d#]+ \d+$/.test(first) &&
    below.length > 1 &&
    below.every((row) => leadsWithNumber(row) || (!second && hasNumberCell(row)))
  );
}

function listReader(lines: PastedLine[]) {
  const players = lines.filter(({ cells }) => typeof playerInCells(cells) === 'object');
  // A title has no number, or has a year, or says that it is one.
  const isTitle = (row: PastedLine) => {
    const found = playerInCells(row.cells);
    if (mentionsList(row.text) || mentionsTeam(row.cells[0] ?? '')) return true;
    if (typeof found === 'string') return found === 'noNumber' || /\d{4}/.test(row.cells[0] ?? '');
    return row === players[0] && !!found.name && isNumberedTitle(row, players.slice(1));
  };
  const start = lines.find((row) => !isTitle(row))?.line ?? 0;
  return (row: PastedLine) => (row.line < start ? 'heading' : playerInCells(row.cells));
}

/** Reads a roster pasted from a spreadsheet or a message, to stand beside the players `kept`. */
export const readRoster = (text: string, kept: readonly PastedPlayer[] = []) =>
  readPaste<PastedPlayer>(text, SEPARATORS, (lines) => {
    const header = lines.find(isHeader);
    const read = header ? tableReader(header, lines) : listReader(lines);
    return (line, earlier) => {
      const player = read(line);
      if (typeof player === 'string') return player;
      if (isTotal(player.name)) return 'heading';
      const roster = [...kept, ...earlier];
      if (roster.some(({ number }) => number === player.number)) return 'numberTaken';
      if (roster.length >= MAX_ROSTER) return 'rosterFull';
      const secondCaptain =
        player.role === 'captain' && roster.some(({ role }) => role === 'captain');
      return secondCaptain ? { ...player, role: 'player' } : player;
    };
  });
