import { useState } from 'react';
import { usePress } from '@/components/match/usePress';
import { Button, Card, ListRow, SectionTitle } from '@/components/ui';
import type { Match } from '@/core/match/replay';
import { MAX_REMARKS_LENGTH } from '@/core/schemas/match';
import { listProtests, type Protest } from '@/core/scoreSheet/protests';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { getMomentText } from './moment';
import { TeamNoteSheet } from './TeamNoteSheet';
import { TextSheet } from './TextSheet';

type Props = { id: string; match: Match };

/** The reserved protests, each of which opens its text. Renders nothing if there are none. */
export function ProtestList({ id, match }: Props) {
  const { t } = useWords();
  const press = usePress(id);
  const [edited, setEdited] = useState<Protest | null>(null);
  const protests = listProtests(match);
  if (protests.length === 0) return null;

  const getTitle = (protest: Protest) =>
    dotted(match.state.teams[protest.team].name, getMomentText(t, protest, protest.team));
  return (
    <>
      <SectionTitle title={t('note.protests')} />
      <Card>
        {protests.map((protest) => (
          <ListRow
            key={protest.id}
            icon="alert-circle-outline"
            title={getTitle(protest)}
            subtitle={protest.text ?? t('note.noProtestText')}
            onPress={() => setEdited(protest)}
          />
        ))}
      </Card>
      {edited && (
        <TextSheet
          title={t('note.protestText')}
          subtitle={getTitle(edited)}
          label={t('note.protestText')}
          maxLength={MAX_REMARKS_LENGTH}
          initialText={edited.text ?? ''}
          saveLabel={t('common.save')}
          onSave={(text) => press({ type: 'protestText', payload: { protestId: edited.id, text } })}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

/** For a protest about the last rally, after which the scoreboard has closed. */
export function ReserveProtestButton({ id, match }: Props) {
  const { t } = useWords();
  const press = usePress(id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="quiet" label={t('note.protest')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TeamNoteSheet kind="protest" match={match} press={press} close={() => setIsOpen(false)} />
      )}
    </>
  );
}
