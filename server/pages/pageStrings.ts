import { CATALOGUES } from '@/lib/i18n/catalogues';
import { LANGUAGES } from '@/lib/i18n/languages';
import type { Language, Message } from '@/lib/i18n/translate';

/** The texts that the pages use, each with all that stands under it. */
const USED = Object.entries({
  '': 'spectator stats discipline ending sanction person event eventType effect',
  'common.': 'appName live minutes hoursMinutes',
  'dashboard.': 'allDivisions division form crossTable previousDate nextDate winner',
  'entrant.': 'withdrawn',
  'fixture.': 'duty noTime',
  'format.': 'cap oneSet bestOf fixedSets lastSet',
  'heat.': 'target holders challengers serving',
  'match.': 'setPoint matchPoint interval.name history',
  'note.': 'line.recovery line.medicalTimeout',
  'organizer.': 'progress',
  'report.': 'date',
  'result.': 'title',
  'team.': 'roles',
  'tournament.':
    'schedule standings bracket finalRanking match court bye status stage stageTitle side state column columnShort tieBreak amongTied',
}).flatMap(([area, names]) => names.split(' ').map((name) => `${area}${name}.`));

const isUsed = ([key]: [string, Message]) => USED.some((start) => `${key}.`.startsWith(start));

const flatten = (texts: object, prefix = ''): [string, Message][] =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string' || 'other' in text
      ? [[prefix + name, text]]
      : flatten(text, `${prefix}${name}.`),
  );

const STRINGS = new Map(
  LANGUAGES.map((language) => [
    language,
    Object.fromEntries(flatten(CATALOGUES[language]).filter(isUsed)),
  ]),
);

export const pageStrings = (language: Language): Record<string, Message> =>
  STRINGS.get(language) ?? {};
