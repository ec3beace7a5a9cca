import { useState } from 'react';
import { View } from 'react-native';
import { Field, ListRow } from '@/components/ui';
import { findRemedies } from '@/core/tournament/commands/remedies';
import { getRemedyText } from '@/lib/i18n/scheduleWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { useTournamentSnapshot } from '../useTournamentSnapshot';

/** The edits after which every fixture would fit. */
export function Remedies() {
  const { t, language } = useWords();
  const { tournament } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const getSnapshot = useTournamentSnapshot(tournament.id);
  // Each remedy takes a trial plan, so they are not found again for every point scored meanwhile.
  const [remedies] = useState(() => findRemedies(tournament, getSnapshot().context));
  if (remedies.length === 0) return null;

  return (
    <Field label={t('dashboard.remedy.title')}>
      <View>
        {remedies.map((remedy) => {
          const title = getRemedyText(t, language, remedy);
          return (
            <ListRow
              key={remedy.kind}
              icon="bulb-outline"
              title={title}
              onPress={() =>
                confirmEdits(remedy.edits, { title, confirmLabel: t('common.continue') })
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
