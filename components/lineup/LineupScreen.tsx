import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Card, Column, ListRow, Row, Screen, Sheet } from '@/components/ui';
import { needsToss } from '@/core/match/setRules';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { useWords } from '@/lib/i18n/useWords';
import { SHORT_SCREEN } from './CourtPlaces';
import { LineupEditor } from './LineupEditor';
import { TossFields } from './TossFields';
import type { OpeningDraft } from './openingDraft';

const MIN_TABLET_WINDOW = { width: 720, height: 580 };

type Props = {
  draft: OpeningDraft;
  onStart: () => unknown;
  onBack?: () => void;
  actions?: ReactNode;
  /** A secondary footer action, such as Undo. */
  children?: ReactNode;
};

export function LineupScreen({ draft, onStart, children, ...header }: Props) {
  const { t } = useWords();
  const [tossing, setTossing] = useState(false);
  const { width, height } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isTablet = width >= MIN_TABLET_WINDOW.width && height >= MIN_TABLET_WINDOW.height;
  const hasFooterRow = height < SHORT_SCREEN || isTablet;
  const Footer = hasFooterRow ? Row : Column;
  const { state, opening, validationError } = draft;
  const { set, teams } = state;
  const subtitle = t('stats.set', { set });

  const start = { label: t('lineup.start', { set }), onPress: onStart };
  const toss = { label: t('lineup.toToss'), onPress: () => setTossing(true) };
  const footer = (action: typeof start) => (
    <Footer gap="sm">
      {!!children && (
        <View style={hasFooterRow && [styles.beside, isNarrow && styles.narrow]}>{children}</View>
      )}
      <Button grow variant="primary" disabledReason={validationError} {...action} />
    </Footer>
  );

  return (
    <Screen
      {...header}
      title={t('lineup.title')}
      subtitle={subtitle}
      footer={footer(needsToss(state) ? toss : start)}
    >
      <LineupEditor draft={draft} showsBothTeams={isTablet} />
      {!needsToss(state) && (
        <Card>
          <ListRow
            title={t('toss.servedBy', { team: teams[opening.firstServer].name })}
            subtitle={t('toss.leftIs', { team: teams[opening.left].name })}
            onPress={toss.onPress}
          />
        </Card>
      )}
      <Sheet
        open={tossing}
        onClose={() => setTossing(false)}
        title={t('toss.title')}
        subtitle={subtitle}
        footer={footer(start)}
      >
        <TossFields draft={draft} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { width: 160, alignSelf: 'stretch' },
  narrow: { width: 136 },
});
