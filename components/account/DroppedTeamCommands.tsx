import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { useTeamsWithDroppedCommands } from '@/store/teamHooks';
import { DroppedCommandsNotice } from './DroppedCommandsNotice';

/** A notice for each team with dropped commands, for the head of a list. */
export function DroppedTeamCommands() {
  const { t } = useWords();
  return useTeamsWithDroppedCommands().map(({ record, dropped }) => {
    const reasons = dropped.map(({ command, violation }) =>
      violation === 'playerRemoved' && command.type === 'editPlayer'
        ? t('sync.dropped.playerRemoved', {
            player: `#${command.player.number} ${command.player.name}`.trim(),
          })
        : t('sync.dropped.invalid'),
    );
    return (
      <View key={record.id} style={styles.notice}>
        <DroppedCommandsNotice entity="team" id={record.id} messages={[record.name, ...reasons]} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACE.md } });
