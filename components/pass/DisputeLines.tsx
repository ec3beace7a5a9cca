import { useScope } from '@/components/tournament/scope';
import { Icon, Row, Text } from '@/components/ui';
import { useDisputes } from './useDisputes';

/** For a fixture's card: who disputes its result. */
export function DisputeLines({ matchId }: { matchId: string }) {
  return useDisputes(useScope().tournament.id, matchId).map(({ teamId, title }) => (
    <Row key={teamId}>
      <Icon name="hand-left" size={16} tone="accent" />
      <Text variant="caption" tone="accent" grow>
        {title}
      </Text>
    </Row>
  ));
}
