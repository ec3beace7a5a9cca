import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Division, TournamentFormat } from '@/core/schemas/tournament';
import { checkDivision } from '@/core/tournament/commands/draw';
import type { FormatCard } from '@/core/tournament/templates/card';
import type { TournamentResult } from '@/core/tournament/violation';
import { getCardExplanation } from '@/lib/i18n/editorWords';
import { getFormatName, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { FormatFigures } from './FormatFigures';
import { FormatOptions } from './FormatOptions';
import { StageList } from './stages/StageList';
import { useDraft } from './useDraft';

type Props = {
  format: TournamentFormat;
  /** The division with the options of this card. */
  cardDivision: Division;
  /** Undefined until it is built. */
  card: TournamentResult<FormatCard> | undefined;
  isChosen: boolean;
  onChoose: (format: TournamentFormat) => void;
};

/** One that does not fit can still be chosen, since other options may make it fit. */
export function FormatChoice({ format, cardDivision, card, isChosen, onChoose }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const { draft } = useDraft();
  const isTextVeryLarge = useIsTextVeryLarge();
  const division = { ...cardDivision, format };
  const violation = card?.ok === false ? card.error : checkDivision(draft, division);
  return (
    <Card style={isChosen && { borderColor: palette.accent }}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={isChosen ? undefined : () => onChoose(format)}
        style={styles.choice}
      >
        <Row>
          <Text
            variant={isTextVeryLarge ? 'strong' : 'heading'}
            tone={violation ? 'muted' : 'text'}
            grow
          >
            {getFormatName(t, format)}
          </Text>
          <Icon
            name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={isChosen ? 'accent' : 'muted'}
          />
        </Row>
        <Text variant="caption" tone="muted">
          {getCardExplanation(t, division)}
        </Text>
        {violation ? (
          <Text variant="label" tone="live">
            {getTournamentViolationText(t, violation)}
          </Text>
        ) : (
          <FormatFigures card={card?.ok ? card.value : undefined} />
        )}
      </Touchable>
      {isChosen && (
        <>
          <Divider />
          <FormatOptions />
          <StageList />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
