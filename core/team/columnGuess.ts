import { extractTags, isLastName, isLicence, isName, isTagList, splitTags } from './playerLine';
import type { TableColumn as Column } from './table';
import * as words from './vocabulary';

type Predicate = (text: string) => boolean;

const isMostly = ({ values }: Column, predicate: Predicate) =>
  values.filter(predicate).length > values.length / 2;

/** False for a column of categories, such as a club or a year of study. */
const isMostlyUnique = ({ values }: Column) => new Set(values).size > values.length * 0.7;

const filterByHeading = (columns: Column[], predicate: Predicate) =>
  columns.filter(({ heading }) => predicate(heading));

/** Content identifies only a column without a heading: "Age" never becomes the shirt number. */
const filterByContent = (columns: Column[], predicate: Predicate) =>
  columns.filter((column) => !column.heading && isMostly(column, predicate));

/** Returns one person's name column, or the first-name and last-name columns in that order. */
function findNamesByHeading(columns: Column[]) {
  const [first] = filterByHeading(columns, words.isFirstNameHeading);
  const last = filterByHeading(columns, words.isLastNameHeading).find((other) => other !== first);
  if (first && last) return [first, last];
  // "Name" is the last name beside "Vorname", and "Nome" is the first name beside "Cognome".
  const names = filterByHeading(columns, words.isNameHeading);
  return [first, names.find((other) => other !== first && other !== last), last].filter(Boolean);
}

/** Returns the first column of names, and the next one if it has personal names too. */
function findNamesByContent(columns: Column[], labelledName?: Column) {
  const names = filterByContent(columns, isName);
  const name = labelledName ?? names.find(isMostlyUnique) ?? names[0];
  const next = names.filter((other) => other.index - 1 === name?.index && isMostlyUnique(other));
  return [name, ...filterByContent(next, (cell) => isLastName(extractTags(cell).text))];
}

function findNumberColumn(columns: Column[]) {
  const labelled = filterByHeading(columns, words.isNumberHeading);
  const candidates = labelled.length ? labelled : columns.filter(({ heading }) => !heading);
  const [first = labelled[0], ...others] = candidates.filter((column) =>
    isMostly(column, (cell) => /^\D{0,4}\d\d?(?:[.,]0+)?\D{0,4}$/.test(cell)),
  );
  if (!first || words.isShirtHeading(first.heading)) return first;
  const isRowCounter =
    first.values.length > 1 && first.values.every((cell, index) => Number(cell) === index + 1);
  const alternatives = isRowCounter ? others : filterByHeading(others, words.isShirtHeading);
  return alternatives.find(isMostlyUnique) ?? first;
}

export function guessRosterColumns(columns: Column[]) {
  const number = findNumberColumn(columns);
  const others = columns.filter((column) => column !== number);
  const [labelledName, labelledLastName] = findNamesByHeading(others);
  const [name, nextName] = findNamesByContent(others, labelledName);
  const hasFirstNames = name && isMostly(name, (cell) => !cell.includes(' '));
  const lastName = labelledLastName ?? (hasFirstNames ? nextName : undefined);
  const [role, ...otherRoles] = [
    ...filterByHeading(others, words.isRoleHeading),
    // Beside M or XL, the values S and L are shirt sizes.
    ...filterByContent(others, isTagList).filter(({ values }) => !values.some(words.isShirtSize)),
  ];
  const [libero, captain] = [words.isLibero, words.isCaptain].map(
    (isRole) =>
      filterByHeading(others, isRole)[0] ??
      otherRoles.find(({ values }) => values.flatMap(splitTags).some(isRole)),
  );
  const licence =
    filterByHeading(others, words.isLicenceHeading)[0] ?? filterByContent(others, isLicence)[0];
  return { number, name, lastName, role, libero, captain, licence };
}

export function guessEntryColumns(columns: Column[]) {
  if (columns.every(({ heading }) => !heading)) {
    const [name = columns[0], next] = findNamesByContent(columns);
    const [division] = filterByContent(columns.slice(1), words.isDivisionName);
    const isPair = next && next !== division && !name?.values.some((cell) => /[/&]/.test(cell));
    return isPair ? { player1: name, player2: next, division } : { team: name, division };
  }
  const [team] = filterByHeading(columns, words.isTeamHeading);
  const [division] = filterByHeading(columns, words.isDivisionHeading);
  const [seedingPoints] = filterByHeading(columns, words.isPointsHeading);
  const [club] = filterByHeading(columns, words.isClubHeading);
  // A partner's heading either says so or repeats the first player's.
  const isPartner = (column: Column) =>
    words.mentionsPartner(column.heading) ||
    columns.find(({ heading }) => heading === column.heading) !== column;
  // Searching from the right prefers "Player 1" to a "Name" before it.
  const ownColumns = columns.filter((column) => !isPartner(column)).reverse();
  const [player1, lastName1] = findNamesByHeading(ownColumns);
  const [player2, lastName2] = findNamesByHeading(columns.filter(isPartner));
  if (!player2 && !lastName1) return { team: team ?? player1 ?? club, division, seedingPoints };
  return { team, player1, lastName1, player2, lastName2, division, seedingPoints };
}
