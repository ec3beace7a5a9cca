import { ScoreSheetMenu } from '@/components/scoreSheet/ScoreSheetMenu';
import type { Desk, SheetRequest } from '../desk';
import { CorrectionsSheet } from '../history/CorrectionsSheet';
import { EntrySheet } from '../history/EntrySheet';
import { HistorySheet } from '../history/HistorySheet';
import { LatePlayerSheet } from '../history/LatePlayerSheet';
import { OpeningSheet } from '../history/OpeningSheet';
import { RotationFaultSheet } from '../history/RotationFaultSheet';
import { EmptyPositionSheet } from './EmptyPositionSheet';
import { EndingSheet } from './EndingSheet';
import { LengthSheet } from './LengthSheet';
import { LiberosSheet } from './LiberosSheet';
import { MenuSheet } from './MenuSheet';
import { NamesSheet } from './NamesSheet';
import { PlayerSheet } from './PlayerSheet';
import { SanctionSheet } from './SanctionSheet';
import { SubstitutionSheet } from './SubstitutionSheet';
import { TossSheet } from './TossSheet';

/** The one sheet that is open. The others are not mounted, and so cost a point nothing. */
export function MatchSheet({ request, ...desk }: Desk & { request: SheetRequest }) {
  switch (request.kind) {
    case 'menu':
      return <MenuSheet {...desk} />;
    case 'scoreSheet':
      return <ScoreSheetMenu {...desk} />;
    case 'toss':
      return <TossSheet {...desk} />;
    case 'names':
      return <NamesSheet {...desk} />;
    case 'length':
      return <LengthSheet {...desk} />;
    case 'emptyPosition':
      return <EmptyPositionSheet {...desk} {...request} />;
    case 'player':
      return <PlayerSheet {...desk} {...request} />;
    case 'substitution':
      return <SubstitutionSheet key={request.side} {...desk} {...request} />;
    case 'liberos':
      return <LiberosSheet {...desk} {...request} />;
    case 'sanction':
      return <SanctionSheet {...desk} {...request} />;
    case 'ending':
      return <EndingSheet {...desk} {...request} />;
    case 'history':
      return <HistorySheet {...desk} />;
    case 'corrections':
      return <CorrectionsSheet {...desk} />;
    case 'opening':
      return <OpeningSheet {...desk} {...request} />;
    case 'entry':
      return <EntrySheet {...desk} {...request} />;
    case 'rotationFault':
      return <RotationFaultSheet {...desk} />;
    case 'latePlayer':
      return <LatePlayerSheet {...desk} />;
  }
}
