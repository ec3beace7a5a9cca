import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ConflictBanner } from '@/components/account/ConflictBanner';
import { DroppedMatchCommands } from '@/components/account/DroppedMatchCommands';
import { UploadBlockerNotice } from '@/components/account/UploadBlockerNotice';
import { MatchHistory } from '@/components/match/MatchHistory';
import { NamesSheet } from '@/components/match/sheets/NamesSheet';
import { UndoButton } from '@/components/match/UndoButton';
import { useDeleteMatch } from '@/components/match/useDeleteMatch';
import { usePress } from '@/components/match/usePress';
import { useResultLock } from '@/components/match/useResultLock';
import { ResultDisputes } from '@/components/pass/ResultDisputes';
import { PublishSheet } from '@/components/publish/PublishSheet';
import { ScoreSheetLinks } from '@/components/scoreSheet/ScoreSheetLinks';
import { Button, Card, goBack, IconButton, Row, Screen, SectionTitle } from '@/components/ui';
import { findClosingSignature } from '@/core/log/closure';
import type { Match } from '@/core/match/replay';
import { statisticsOf } from '@/core/match/statistics';
import { usesScoreSheet } from '@/core/scoreSheet/scoreSheet';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { formatDuration } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useIsByPass, useTournamentItem } from '@/store/tournamentHooks';
import { FinalScore } from './FinalScore';
import { RecordField } from './RecordField';
import { SanctionList } from './SanctionList';
import { TeamStatisticsCard } from './TeamStatisticsCard';
import { WhoLed } from './WhoLed';

/** How far down the screen the first table of players starts, at least, below the chart. */
const TABLE_OFFSET = 850;
const MIN_ROW_HEIGHT = 38;

export function ResultScreen({ id, match }: { id: string; match: Match }) {
  const { t } = useWords();
  const record = useMatchItem(id)?.record;
  const tournament = useTournamentItem(record?.tournamentId)?.record;
  const byPass = useIsByPass(record?.tournamentId);
  const press = usePress(id);
  const lockedReason = useResultLock(id);
  const deletion = useDeleteMatch(id);
  const [sheet, setSheet] = useState<'history' | 'names' | 'publish' | null>(null);
  const hasRoomForIcons = !useIsNarrow();
  // What can be in the window is painted first, and the rest straight after.
  const isPainted = useDeferredValue(true, false);
  const { height } = useWindowDimensions();
  const maxVisibleRowCount = Math.max(0, Math.ceil((height - TABLE_OFFSET) / MIN_ROW_HEIGHT));
  const close = () => setSheet(null);
  const { state, log } = match;
  const { sets, teams, durationMs } = statisticsOf(match);

  const subtitle = dotted(
    t(`discipline.${state.format.discipline}`),
    record?.court,
    durationMs !== null && formatDuration(t, durationMs),
  );
  const isClosed = !!findClosingSignature(log);
  const isOfficial = usesScoreSheet(log, record);
  const sheetLinks = (
    <Card>
      <ScoreSheetLinks id={id} log={log} />
    </Card>
  );
  const actions = (
    <>
      <IconButton
        icon="list"
        label={t('match.history.title')}
        onPress={() => setSheet('history')}
      />
      {!byPass && (
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          disabledReason={deletion.disabledReason}
          onPress={() => deletion.remove(goBack)}
        />
      )}
    </>
  );
  const footer = (
    <Row wrap>
      <Button
        grow
        variant={byPass ? 'secondary' : 'primary'}
        icon={hasRoomForIcons ? 'document-text-outline' : undefined}
        label={t('result.generate')}
        onPress={() => router.navigate(`/match/${id}/report`)}
      />
      {byPass ? (
        <Button
          grow
          variant="primary"
          label={t('result.nextMatch')}
          onPress={() => router.dismissTo('/pass')}
        />
      ) : (
        <Button
          grow
          icon={hasRoomForIcons ? 'share-social-outline' : undefined}
          label={t('publish.title')}
          onPress={() => setSheet('publish')}
        />
      )}
    </Row>
  );

  return (
    <Screen title={t('result.title')} subtitle={subtitle} actions={actions} footer={footer}>
      <ConflictBanner id={id} log={log} />
      <UploadBlockerNotice id={id} />
      <DroppedMatchCommands id={id} />
      <FinalScore match={match} sets={sets} />
      <ResultDisputes matchId={id} />
      <UndoButton log={log} lockedReason={lockedReason} onPress={() => press({ type: 'undo' })} />
      {tournament && !byPass && (
        <Button
          icon="trophy-outline"
          label={t('result.toTournament')}
          onPress={() => router.dismissTo(`/tournament/${tournament.id}`)}
        />
      )}
      <Button
        variant="quiet"
        icon="create-outline"
        label={t('match.names.title')}
        disabledReason={isClosed && t('refusal.matchClosed')}
        onPress={() => setSheet('names')}
      />
      {isOfficial && sheetLinks}
      <WhoLed teams={state.teams} sets={sets} />
      <TeamStatisticsCard
        name={state.teams.A.name}
        team={teams.A}
        maxRowCount={isPainted ? Infinity : maxVisibleRowCount}
      />
      {isPainted && (
        <>
          <TeamStatisticsCard name={state.teams.B.name} team={teams.B} />
          <SanctionList state={state} />
          {!isClosed && (
            <>
              <SectionTitle title={t('setup.details')} />
              <RecordField id={id} name="remarks" />
              <RecordField id={id} name="referee" />
              <RecordField id={id} name="court" />
            </>
          )}
          {!isOfficial && sheetLinks}
        </>
      )}
      {sheet === 'history' && <MatchHistory id={id} match={match} onClose={close} />}
      {sheet === 'names' && <NamesSheet match={match} press={press} close={close} />}
      {sheet === 'publish' && <PublishSheet entity="match" id={id} onClose={close} />}
    </Screen>
  );
}
