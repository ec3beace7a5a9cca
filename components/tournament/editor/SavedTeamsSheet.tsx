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
import { MAX_TEAMS } from '@/core/schemas/stage';
import { toEntrant } from '@/core/tournament/entrants';
import { matchesSearch, sortByName } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useSavedTeams } from '@/store/teamHooks';
import { useEditorForm } from './form';

type Props = { whenFull: string; onClose: () => void };

/** Each tap enters a team or takes it out, so the order of the taps is the seeding. */
export function SavedTeamsSheet({ whenFull, onClose }: Props) {
  const { t, language } = useWords();
  const { values, change } = useEditorForm();
  const saved = sortByName(language, useSavedTeams());
  const [query, setQuery] = useState('');
  const { teams } = values;

  function renderItem({ item }: { item: Team }) {
    const others = teams.filter(({ id }) => id !== item.id);
    const entered = others.length < teams.length;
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
        disabledReason={!entered && teams.length >= MAX_TEAMS && whenFull}
        onPress={() => change({ teams: entered ? others : [...teams, toEntrant(item)] })}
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
