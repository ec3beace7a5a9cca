import { toast } from '@/components/ui';
import { MAX_TEAMS } from '@/core/schemas/stage';
import { parseEntryTable, readEntries, type ImportedEntry } from '@/core/team/entries';
import { addEntries } from '@/core/tournament/draft/divisions';
import { listTeams } from '@/core/tournament/record';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useEntrantNamed } from '../teams/useEntrantNamed';
import { useEditorForm } from './form';
import { useDraft } from './useDraft';

/** Turns the text in the names box, or the rows of an entry list, into teams of the draft. */
export function useTypedTeams() {
  const { t } = useWords();
  const { newId } = useStores();
  const { getValues, setValue } = useEditorForm();
  const { draft, division, updateDraft } = useDraft();
  const entrantNamed = useEntrantNamed();
  const maxCount = MAX_TEAMS - listTeams(draft).length;

  function readNames(text: string) {
    const table = parseEntryTable(text);
    const result = readEntries(table, division.teams);
    const hasTooMany = result.items.length > Math.max(0, maxCount);
    return { result, hasColumns: table.columns.length > 1, hasTooMany };
  }

  /** Adds `entries`, and replaces the text in the box with `remainingText`. */
  function addImportedEntries(entries: ImportedEntry[], remainingText = '') {
    const enteredTeams = listTeams(draft);
    const divisionEntries = entries.map(({ name, division: divisionName }) => {
      const team = entrantNamed(name, enteredTeams.length, enteredTeams);
      enteredTeams.push(team);
      return { team, divisionName };
    });
    const options = { divisionId: division.id, fallbackName: t('editor.division.first'), newId };
    const isAdded = updateDraft((current) => addEntries(current, divisionEntries, options));
    if (isAdded) setValue('names', remainingText, { shouldDirty: true });
    return isAdded;
  }

  /** Returns false if any name cannot be added. Such names stay in the box. */
  function addTypedTeams() {
    const text = getValues('names');
    if (!text) return true;
    const { result, hasColumns, hasTooMany } = readNames(text);
    if (hasColumns) toast(t('paste.checkColumnsFirst'));
    if (hasColumns || hasTooMany || result.isTooLong) return false;
    const remainingText = result.skippedRows
      .filter(({ reason }) => reason === 'longName')
      .map((row) => row.text)
      .join('\n');
    return addImportedEntries(result.items, remainingText) && !remainingText;
  }

  return { maxCount, readNames, addImportedEntries, addTypedTeams };
}
