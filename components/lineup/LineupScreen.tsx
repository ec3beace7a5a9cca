import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  ListRow,
  Row,
  Screen,
  Sheet,
  TeamNamesProvider,
} from '@/components/ui';
import { needsToss } from '@/core/match/setRules';
import { ContentWidthContext } from '@/lib/hooks/useContentWidth';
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
  const secondaryWidth = isNarrow ? 136 : 160;
  const Footer = hasFooterRow ? Row : Column;
  const { state, opening, validationError } = draft;
  const { set, teams } = state;
  const subtitle = t('stats.set', { set });

  const start = { label: t('lineup.start', { set }), onPress: onStart };
  const toss = { label: t('lineup.toToss'), onPress: () => setTossing(true) };
  const footer = (action: typeof start) => (
    <Footer gap="sm">
      {!!children && (
        <View style={hasFooterRow && [styles.beside, { width: secondaryWidth }]}>
          <ContentWidthContext value={hasFooterRow ? secondaryWidth : width}>
            {children}
          </ContentWidthContext>
        </View>
      )}
      <Button grow variant="primary" disabledReason={validationError} {...action} />
    </Footer>
  );

  return (
    <TeamNamesProvider teams={[teams.A, teams.B]}>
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
    </TeamNamesProvider>
  );
}

const styles = StyleSheet.create({
  beside: { alignSelf: 'stretch' },
});
