import { useState } from 'react';
import { Divider, List, Screen, Text } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { EntrantRow } from './EntrantRow';
import { EntrantSheet } from './EntrantSheet';

export function EntrantsScreen() {
  const { t } = useWords();
  const { name, teams } = useScope().tournament;
  const [teamId, setTeamId] = useState<string>();
  return (
    <Screen title={t('tabs.teams')} subtitle={name} scroll={false}>
      <Text variant="caption" tone="muted">
        {t('entrant.hint')}
      </Text>
      <List
        data={teams}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item, index }) => (
          <EntrantRow team={item} place={index + 1} onPress={() => setTeamId(item.id)} />
        )}
      />
      {!!teamId && <EntrantSheet teamId={teamId} onClose={() => setTeamId(undefined)} />}
    </Screen>
  );
}
