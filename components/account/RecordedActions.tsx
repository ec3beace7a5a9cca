import { useState } from 'react';
import { Button, Column, Row, Text } from '@/components/ui';
import { getDeviceTime } from '@/core/log/matchTime';
import { replay } from '@/core/match/replay';
import type { MatchLog } from '@/core/schemas/event';
import { eventText, eventTypeText } from '@/lib/i18n/eventWords';
import { formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';

const SHOWN_AT_FIRST = 4;

/** Some events of a log, newest first. */
export function RecordedActions({ log, events }: { log: MatchLog; events: MatchLog }) {
  const { t, language } = useWords();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const isStacked = useIsTextVeryLarge();
  const teams = replay(log).match?.state.teams;
  const count = events.length - shown;

  return (
    <Column gap="xs">
      {events
        .slice(-shown)
        .reverse()
        .map((event) => (
          <Row key={event.id} stacked={isStacked}>
            <Text grow={!isStacked}>
              {teams ? eventText(t, teams, event) : eventTypeText(t, event)}
            </Text>
            <Text variant="caption" tone="muted" tabular>
              {formatTime(language, getDeviceTime(event))}
            </Text>
          </Row>
        ))}
      {count > 0 && (
        <Button
          variant="quiet"
          label={t('conflict.earlier', { count })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Column>
  );
}
