import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Division } from '@/core/schemas/tournament';
import { checkDivision } from '@/core/tournament/commands/draw';
import type { FormatCard } from '@/core/tournament/templates/card';
import type { TournamentResult } from '@/core/tournament/violation';
import { getCardExplanation } from '@/lib/i18n/editorWords';
import { getFormatName, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { FormatFigures } from './FormatFigures';
import { useDraft } from './useDraft';

type Props = {
  /** With the format and the options of this card. */
  division: Division;
  /** Undefined until it is built. */
  card: TournamentResult<FormatCard> | undefined;
  isChosen: boolean;
  onChoose: () => void;
  /** Shown once it is chosen. */
  children: ReactNode;
};

/** One that does not fit can still be chosen, since other options may make it fit. */
export function FormatChoice({ division, card, isChosen, onChoose, children }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const { draft } = useDraft();
  const isTextVeryLarge = useIsTextVeryLarge();
  const violation = card?.ok === false ? card.error : checkDivision(draft, division);
  return (
    <Card style={isChosen && { borderColor: palette.accent }}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={isChosen ? undefined : onChoose}
        style={styles.choice}
      >
        <Row>
          <Text
            variant={isTextVeryLarge ? 'strong' : 'heading'}
            tone={violation ? 'muted' : 'text'}
            grow
          >
            {getFormatName(t, division.format)}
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
      {isChosen && <Divider />}
      {isChosen && children}
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
