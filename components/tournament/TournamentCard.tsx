import { router } from 'expo-router';
import { Badge, Card, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { championOf } from '@/core/tournament/queries';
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

  const { name, discipline, format, startDate } = resolved.tournament;
  const { status, progress } = resolved.view;
  const played = t('organizer.progress', progress);
  const winner = championOf(resolved.view);
  return (
    <Card
      onPress={() =>
        router.navigate(status === 'draft' ? `/tournament/${id}/edit` : `/tournament/${id}`)
      }
    >
      <Row>
        <Text variant="strong" grow numberOfLines={2}>
          {name}
        </Text>
        <Badge label={getStatusName(t, status)} tone={TONES[status]} />
      </Row>
      <Text variant="caption" tone="muted">
        {dotted(
          t(`discipline.${discipline}`),
          getFormatName(t, format),
          status === 'running' ? played : formatDate(language, startDate),
        )}
      </Text>
      {status === 'running' && (
        <ProgressBar value={progress.played / progress.total} label={played} />
      )}
      {winner && (
        <Row>
          <Icon name="trophy" size={16} tone="accent" />
          <Text variant="label" grow numberOfLines={1}>
            {winner.name}
          </Text>
        </Row>
      )}
    </Card>
  );
}
