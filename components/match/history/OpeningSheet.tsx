import { useState } from 'react';
import { LineupEditor } from '@/components/lineup/LineupEditor';
import { TossFields } from '@/components/lineup/TossFields';
import { useOpeningDraft } from '@/components/lineup/useOpeningDraft';
import { Button, Divider, Sheet } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ChangeSheet } from '../sheets/ChangeSheet';

/** Corrects the lineups, first serve or sides of a set: first the editor, then what would change. */
export function OpeningSheet({ set, ...desk }: Desk & { set: number }) {
  const { t } = useWords();
  const { state } = desk.match;
  const draft = useOpeningDraft(state, state.openings[set]);
  const [isReviewing, setReviewing] = useState(false);
  const { opening, validationError, isDirty } = draft;
  const titles = { title: t('match.opening.title'), subtitle: t('stats.set', { set }) };

  if (isReviewing) {
    return (
      <ChangeSheet
        {...titles}
        desk={desk}
        dirty={isDirty}
        action={{ type: 'correction', payload: { kind: 'opening', set, opening } }}
        onBack={() => setReviewing(false)}
      />
    );
  }
  return (
    <Sheet
      {...titles}
      open
      tall
      dirty={isDirty}
      onClose={desk.close}
      footer={
        <Button
          variant="primary"
          label={t('match.opening.review')}
          disabledReason={validationError ?? (!isDirty && t('match.change.none'))}
          onPress={() => setReviewing(true)}
        />
      }
    >
      <LineupEditor draft={draft} />
      <Divider />
      <TossFields draft={draft} />
    </Sheet>
  );
}
