import { Chip } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import type { Moves } from './useMoves';

export function UndoChip({ moves }: { moves: Moves }) {
  const { t } = useWords();
  return (
    <Chip
      repeatable
      icon="arrow-undo"
      label={t('dashboard.planner.undo')}
      disabledReason={!moves.canUndo && t('dashboard.planner.nothingToUndo')}
      onPress={moves.undoMove}
    />
  );
}
