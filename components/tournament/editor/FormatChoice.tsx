import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Tournament, TournamentFormat } from '@/core/schemas/tournament';
import { buildFormatCard } from '@/core/tournament/templates/card';
import {
  getFormatExplanation,
  getFormatName,
  getTournamentViolationText,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { FormatFigures } from './FormatFigures';

type Props = {
  draft: Tournament;
  format: TournamentFormat;
  chosen: boolean;
  onChoose: () => void;
  /** Shown once it is chosen. */
  children: ReactNode;
};

/** One that does not fit can still be chosen, since other options may make it fit. */
export function FormatChoice({ draft, format, chosen, onChoose, children }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const card = buildFormatCard(draft, format);
  return (
    <Card style={chosen && { borderColor: palette.accent }}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        onPress={chosen ? undefined : onChoose}
        style={styles.choice}
      >
        <Row>
          <Text variant="heading" tone={card.ok ? 'text' : 'muted'} grow>
            {getFormatName(t, format)}
          </Text>
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={chosen ? 'accent' : 'muted'}
          />
        </Row>
        <Text variant="caption" tone="muted">
          {getFormatExplanation(t, format)}
        </Text>
        {card.ok ? (
          <FormatFigures draft={draft} card={card.value} />
        ) : (
          <Text variant="label" tone="live">
            {getTournamentViolationText(t, card.error)}
          </Text>
        )}
      </Touchable>
      {chosen && children}
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.sm } });
