import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AccountDeletedNotice } from '@/components/account/AccountDeletedNotice';
import { PendingBadge } from '@/components/account/PendingBadge';
import { SyncBlockerNotice } from '@/components/account/SyncBlockerNotice';
import { FeaturedTournaments } from '@/components/tournament/FeaturedTournaments';
import { Ball, Button, EmptyState, Row, Screen, SectionTitle, Text } from '@/components/ui';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { useWords } from '@/lib/i18n/useWords';
import { useDraftRecords } from '@/store/draftHooks';
import { useMatchList, type ListedMatch } from '@/store/matchHooks';
import { InstallOffer } from './InstallOffer';
import { DraftCard } from './DraftCard';
import { MatchCard } from './MatchCard';
import { PassCards } from './PassCards';
import { StartButtons } from './StartButtons';

/** More matches in progress would push Quick match off a small phone, so the rest go below it. */
const MOST_ON_TOP = 2;
const MOST_RECENT = 5;

const cardOf = (match: ListedMatch) => <MatchCard key={match.record.id} match={match} />;

export function HomeScreen() {
  const { t } = useWords();
  const isNarrow = useIsNarrow();
  const matches = useMatchList();
  const drafts = useDraftRecords();
  const onTop = matches.slice(0, MOST_ON_TOP).filter(({ summary }) => summary.status === 'live');
  const recent = matches.slice(onTop.length, onTop.length + MOST_RECENT);

  return (
    <Screen
      tab
      header={
        <Row style={styles.brand}>
          <Ball size={32} />
          <Text
            role="heading"
            variant="display"
            tone="accent"
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {t('common.appName')}
          </Text>
          <PendingBadge compact={isNarrow} />
        </Row>
      }
    >
      <AccountDeletedNotice />
      <SyncBlockerNotice />
      <PassCards />
      {matches.length + drafts.length === 0 && (
        <EmptyState title={t('home.empty')} message={t('home.emptyHint')} />
      )}
      {onTop.map(cardOf)}
      <StartButtons />
      {drafts.length > 0 && <SectionTitle title={t('draft.list')} />}
      {drafts.map((record) => (
        <DraftCard key={record.id} record={record} />
      ))}
      <InstallOffer />
      <FeaturedTournaments />
      {recent.length > 0 && <SectionTitle title={t('home.recent')} />}
      {recent.map(cardOf)}
      {matches.length > 0 && (
        <Button
          variant="quiet"
          icon="search"
          label={t('home.allMatches')}
          onPress={() => router.navigate('/matches')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { minHeight: 56 },
  name: { flexGrow: 1, flexShrink: 0 },
});
