import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Badge, Card, ControlRow, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { getDateRange } from '@/core/tournament/draft/calendar';
import { formatDate } from '@/lib/i18n/format';
import { dotted } from '@/lib/i18n/text';
import { getFormatName, getStatusName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useResolvedTournament } from './useResolvedTournament';

const TONES = { draft: 'muted', scheduled: 'accent', running: 'violet', finished: 'fine' } as const;

export function TournamentCard({ id }: { id: string }) {
  const { t, language } = useWords();
  const resolved = useResolvedTournament(id);
  if (!resolved) return null;

  const { name, discipline } = resolved.tournament;
  const { status, progress, divisions } = resolved.view;
  const played = t('organizer.progress', progress);
  const hasDivisions = divisions.length > 1;
  const decidedDivisions = divisions.filter(({ winners }) => winners.length > 0);
  return (
    <Card
      onPress={() =>
        router.navigate(status === 'draft' ? `/tournament/${id}/edit` : `/tournament/${id}`)
      }
    >
      <ControlRow>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Badge label={getStatusName(t, status)} tone={TONES[status]} />
      </ControlRow>
      <Text variant="caption" tone="muted">
        {dotted(
          t(`discipline.${discipline}`),
          divisions
            .map((each) => (hasDivisions ? each.name : getFormatName(t, each.format)))
            .join(', '),
          status === 'running'
            ? played
            : formatDate(language, getDateRange(resolved.tournament).firstDate),
        )}
      </Text>
      {status === 'running' && (
        <ProgressBar value={progress.played / progress.total} label={played} />
      )}
      {decidedDivisions.map((division) => (
        <Row key={division.id}>
          <Icon name="trophy" size={16} tone="accent" />
          <Text variant="label" grow>
            {dotted(
              hasDivisions && division.name,
              division.winners.map(({ team }) => team.name).join(', '),
            )}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
