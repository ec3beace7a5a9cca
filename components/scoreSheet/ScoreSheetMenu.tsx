import { useState } from 'react';
import { View } from 'react-native';
import type { Desk } from '@/components/match/desk';
import { Divider, ListRow, Sheet, type IconName } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/core/schemas/scoreSheet';
import { useWords } from '@/lib/i18n/useWords';
import { InjurySheet } from './InjurySheet';
import { getMomentText } from './moment';
import { ScoreSheetLinks } from './ScoreSheetLinks';
import { TeamNoteSheet } from './TeamNoteSheet';
import { TextSheet } from './TextSheet';

const ENTRIES = [
  { entry: 'injury', icon: 'medkit-outline' },
  { entry: 'improperRequest', icon: 'hand-left-outline' },
  { entry: 'remark', icon: 'chatbox-outline' },
  { entry: 'protest', icon: 'alert-circle-outline' },
] as const satisfies { entry: string; icon: IconName }[];

/** What the scorer adds to the score sheet during play. */
export function ScoreSheetMenu(desk: Desk) {
  const { id, match, press, close } = desk;
  const { t } = useWords();
  const { state } = match;
  const [selected, setSelected] = useState<(typeof ENTRIES)[number]['entry'] | null>(null);

  if (selected === 'injury') return <InjurySheet {...desk} />;
  if (selected === 'remark') {
    return (
      <TextSheet
        title={t('note.remark')}
        subtitle={getMomentText(t, state, state.left)}
        label={t('note.remark')}
        maxLength={MAX_NOTE_LENGTH}
        saveLabel={t('note.record')}
        onSave={(text) => press({ type: 'note', payload: { kind: 'remark', text } })}
        onClose={close}
      />
    );
  }
  if (selected) return <TeamNoteSheet kind={selected} {...desk} />;

  const entries = ENTRIES.filter(({ entry }) => entry !== 'injury' || !state.format.scoreOnly);
  return (
    <Sheet open onClose={close} title={t('scoreSheet.title')}>
      <View>
        {entries.map(({ entry, icon }) => (
          <ListRow
            key={entry}
            icon={icon}
            title={t(`note.${entry}`)}
            onPress={() => setSelected(entry)}
          />
        ))}
      </View>
      <Divider />
      <ScoreSheetLinks id={id} log={match.log} onNavigate={close} />
    </Sheet>
  );
}
