import { useState } from 'react';
import { Column } from '@/components/ui';
import {
  TOURNAMENT_FORMATS,
  type Tournament,
  type TournamentFormat,
} from '@/core/schemas/tournament';
import { editDraft, getDivisionOrFirst } from '@/core/tournament/draft/editDraft';
import { createFormatEdit } from '@/core/tournament/draft/formats';
import { findDivision } from '@/core/tournament/record';
import { useWords } from '@/lib/i18n/useWords';
import { FormatChoice } from './FormatChoice';
import { useDraft } from './useDraft';
import { useTrialCards, type Trial } from './useTrialCards';

/**
 * Each card has a draft of its own. So a card keeps its options and stage settings while another is
 * chosen, and a change of options plans only the chosen card again.
 */
export function FormatStep() {
  const { t } = useWords();
  const { opened, draft, division, updateDraft } = useDraft();
  const [initialDraft] = useState(draft);
  const [cardDrafts, setCardDrafts] = useState<Partial<Record<TournamentFormat, Tournament>>>({});
  const keepsGroups = !!draft.season || (opened.isDrawn && !!findDivision(opened, division.id));

  function createTrial(format: TournamentFormat): Trial<TournamentFormat> {
    const cardDraft = format === division.format ? draft : (cardDrafts[format] ?? initialDraft);
    const cardDivision = getDivisionOrFirst(cardDraft, division.id);
    return {
      key: format,
      draft: cardDraft,
      edit: createFormatEdit(cardDivision, format, { keepsGroups }),
    };
  }

  const getCard = useTrialCards([division.format, ...TOURNAMENT_FORMATS].map(createTrial));

  function chooseFormat(format: TournamentFormat) {
    const trial = createTrial(format);
    setCardDrafts({ ...cardDrafts, [division.format]: draft });
    updateDraft(() => editDraft(trial.draft, [trial.edit]));
  }

  return (
    <Column role="radiogroup" aria-label={t('editor.step.format')}>
      {TOURNAMENT_FORMATS.map((format) => (
        <FormatChoice
          key={format}
          format={format}
          cardDivision={getDivisionOrFirst(createTrial(format).draft, division.id)}
          card={getCard(format)}
          isChosen={format === division.format}
          onChoose={chooseFormat}
        />
      ))}
    </Column>
  );
}
