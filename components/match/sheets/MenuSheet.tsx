import { Platform, View } from 'react-native';
import {
  attempt,
  Divider,
  goBack,
  ListRow,
  Sheet,
  SwitchRow,
  Text,
  type IconName,
} from '@/components/ui';
import { RESET } from '@/core/log/applyAction';
import { getEffectiveEvents } from '@/core/log/effectiveEvents';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchPreferences } from '@/store/scorerHooks';
import { useStores } from '@/store/StoresProvider';
import type { Desk, EndingKind } from '../desk';
import { useDeleteMatch } from '../useDeleteMatch';
import { getDisabledReason } from '../getDisabledReason';
import { endingAction } from './EndingSheet';

const ENDINGS: [EndingKind, IconName][] = [
  ['matchTime', 'alarm-outline'],
  ['time', 'alarm-outline'],
  ['incomplete', 'person-remove-outline'],
  ['default', 'walk-outline'],
  ['abandoned', 'flag-outline'],
];

export function MenuSheet({ id, match: { state, log }, press, open, close }: Desk) {
  const { t } = useWords();
  const deletion = useDeleteMatch(id);
  const { scorer } = useStores();
  const hidesPlayers = !!useMatchPreferences(id)?.hidesPlayers;
  const { scoreOnly, timeLimit } = state.format;
  const hasPoints = getEffectiveEvents(log).some(({ type }) => type === 'point');
  const endings = ENDINGS.filter(
    ([ending]) => ending !== 'matchTime' || timeLimit?.scope === 'match',
  );

  function togglePlayers() {
    close();
    return attempt(t, scorer.updateMatchPreferences(id, { hidesPlayers: !hidesPlayers }));
  }

  function leave() {
    close();
    goBack();
  }

  return (
    <Sheet open onClose={close} title={t('match.title')}>
      <View>
        <ListRow
          icon="create-outline"
          title={t('match.names.title')}
          onPress={() => open({ kind: 'names' })}
        />
        <ListRow
          icon="options-outline"
          title={t('eventType.lengthChange')}
          onPress={() => open({ kind: 'length' })}
        />
        {!scoreOnly && (
          <ListRow
            icon="person-add-outline"
            title={t('match.latePlayer.title')}
            onPress={() => open({ kind: 'latePlayer' })}
          />
        )}
        <ListRow
          icon="build-outline"
          title={t('match.correct.title')}
          onPress={() => open({ kind: 'corrections' })}
        />
        {!scoreOnly && (
          <SwitchRow
            icon="expand-outline"
            label={t('format.scoreOnly')}
            value={hidesPlayers}
            onChange={togglePlayers}
          />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('scoreSheet.title')}
          subtitle={t('scoreSheet.menuHint')}
          onPress={() => open({ kind: 'scoreSheet' })}
        />
      </View>
      <Divider />
      <View>
        {endings.map(([ending, icon]) => (
          <ListRow
            key={ending}
            icon={icon}
            title={t(`match.end.${ending}.title`)}
            disabledReason={getDisabledReason(t, state, endingAction(ending, state.left, false))}
            onPress={() => open({ kind: 'ending', ending })}
          />
        ))}
        {!!deletion.disabledReason && !hasPoints && (
          <ListRow
            icon="close-circle-outline"
            tone="live"
            title={t('fixture.cancel')}
            subtitle={t('fixture.cancelHint')}
            trailing={null}
            onPress={() => {
              close();
              return press(RESET);
            }}
          />
        )}
        {!deletion.disabledReason && (
          <ListRow
            icon="trash-outline"
            tone="live"
            title={t('match.delete')}
            trailing={null}
            onPress={() => deletion.remove(leave)}
          />
        )}
      </View>
      {Platform.OS === 'web' && (
        <Text variant="caption" tone="muted">
          {t('match.keyboard')}
        </Text>
      )}
    </Sheet>
  );
}
