import { toast } from '@/components/ui';
import { MAX_TEAMS } from '@/core/schemas/tournament';
import { parseEntryTable, readEntries, type ImportedEntry } from '@/core/team/entries';
import { useWords } from '@/lib/i18n/useWords';
import { useEntrantNamed } from '../teams/useEntrantNamed';
import { useEditorForm } from './form';

/** The names in the box, as they will be read. */
export function useTypedTeams() {
  const { t } = useWords();
  const { values, change } = useEditorForm();
  const entrantNamed = useEntrantNamed();
  const { names, teams } = values;
  const table = parseEntryTable(names);
  const hasColumns = table.columns.length > 1;
  const pasted = readEntries(table, teams);
  const tooMany = pasted.items.length > 0 && teams.length + pasted.items.length > MAX_TEAMS;

  /** Appends `entries` to the teams and replaces the text in the box with `remainingText`. */
  function addEntries(entries: ImportedEntry[], remainingText = '') {
    const added = entries.map(({ name }, index) => entrantNamed(name, teams.length + index, teams));
    change({ teams: [...teams, ...added], names: remainingText });
  }

  /** False if any cannot be added: those stay in the box. */
  function add() {
    if (hasColumns) toast(t('paste.checkColumnsFirst'));
    if (hasColumns || tooMany || pasted.isTooLong) return false;
    const toMend = pasted.skippedRows.filter(({ reason }) => reason === 'longName');
    const left = toMend.map(({ text }) => text).join('\n');
    if (names) addEntries(pasted.items, left);
    return !left;
  }

  return { pasted, hasColumns, tooMany, add, addEntries };
}
