import { useState } from 'react';
import {
  Button,
  EmptyState,
  Icon,
  List,
  ListRow,
  SearchField,
  Sheet,
  TeamMark,
} from '@/components/ui';
import type { Team } from '@/core/schemas/team';
import { matchesSearch, sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeams } from '@/store/teamHooks';
import { useDraft } from './useDraft';

/** `limitText` is set when no more teams can be entered. */
type Props = { limitText: string | false; onClose: () => void };

/** Each tap enters a team or takes it out, so the order of the taps is the seeding. */
export function SavedTeamsSheet({ limitText, onClose }: Props) {
  const { t, language } = useWords();
  const { division, applyEdits } = useDraft();
  const saved = sortByName(language, useSavedTeams());
  const [query, setQuery] = useState('');

  function renderItem({ item }: { item: Team }) {
    const entered = division.teams.some(({ id }) => id === item.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={entered}
        title={item.name}
        leading={<TeamMark colour={item.colour} />}
        trailing={
          <Icon
            name={entered ? 'checkbox' : 'square-outline'}
            size={24}
            tone={entered ? 'accent' : 'muted'}
          />
        }
        disabledReason={!entered && limitText}
        onPress={() =>
          applyEdits(
            entered
              ? { type: 'removeTeam', teamId: item.id }
              : { type: 'addTeams', divisionId: division.id, teams: [item] },
          )
        }
      />
    );
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('editor.savedTeams')}
      scroll={false}
      footer={<Button variant="primary" label={t('common.done')} onPress={onClose} />}
    >
      {saved.length > 0 && (
        <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      )}
      <List
        filterKey={query}
        data={saved.filter(({ name, code }) => matchesSearch(query, name, code))}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t(query ? 'common.nothingFound' : 'team.empty')}
            message={t(query ? 'common.searchHint' : 'editor.noSavedTeams')}
          />
        }
      />
    </Sheet>
  );
}
