import { router } from 'expo-router';
import { Button, EmptyState, List, Screen } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useAccount } from '@/store/accountHooks';
import { useTournamentItems } from '@/store/tournamentHooks';
import { GuestOffer } from './GuestOffer';
import { TournamentCard } from './TournamentCard';

export function TournamentsScreen() {
  const { t } = useWords();
  const account = useAccount();
  const items = useTournamentItems();
  const title = t('tabs.tournaments');
  const create = (
    <Button
      variant="primary"
      icon="add"
      label={t('editor.new')}
      onPress={() => router.navigate('/tournament/new')}
    />
  );

  if (!account) return <GuestOffer tab title={title} />;
  if (items.length === 0) {
    return (
      <Screen tab title={title}>
        <EmptyState
          icon="trophy-outline"
          title={t('organizer.empty')}
          message={t('organizer.emptyHint')}
        >
          {create}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen tab title={title} scroll={false} footer={create}>
      <List
        data={items}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <TournamentCard id={item.record.id} />}
      />
    </Screen>
  );
}
