import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';
import { Button, IconButton, Notice, Row, Sheet } from '@/components/ui';
import type { MatchViolation, SkippedEvent } from '@/core/log/violation';
import { addMissingRallies } from '@/core/match/corrections/edits';
import { previewAction } from '@/core/match/previewAction';
import type { Side } from '@/core/match/sides';
import type { Action } from '@/core/schemas/action';
import { changesBetween, type Change } from '@/lib/i18n/changeWords';
import { eventText } from '@/lib/i18n/eventWords';
import { entryText, getViolationText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { MissingRallies } from '../history/MissingRallies';
import { useResultLock } from '../useResultLock';
import { ChangeList } from './ChangeList';
import { finish } from './finish';

type Props = {
  desk: Desk;
  title: string;
  subtitle?: string;
  /** Null while the inputs are incomplete or invalid. */
  action: Action | null;
  /** What to tell the scorer while `action` is null. */
  incompleteReason?: string;
  /** The change to the corrected entry itself, which is listed first. */
  entryChange?: Change | null;
  confirmLabel?: string;
  /** Closing the sheet would discard input, so it requires confirmation. */
  dirty?: boolean;
  /** Keeps the inputs in place while the preview grows. */
  tall?: boolean;
  /** Adds a Back button. */
  onBack?: () => void;
  /** The inputs that define `action`. */
  children?: ReactNode;
};

/** Shows what an action will change, or why it cannot be taken, before it is applied. */
export function ChangeSheet(props: Props) {
  const {
    desk,
    action,
    incompleteReason,
    entryChange,
    confirmLabel,
    onBack,
    children,
    ...sheetProps
  } = props;
  const { t } = useWords();
  const { state, log } = desk.match;
  const lockedReason = useResultLock(desk.id);
  // The rallies apply only to the action for which they were entered.
  const [entered, setEntered] = useState<{ action: Action | null; rallies: Side[] }>();
  const missingRallies = entered && dequal(entered.action, action) ? entered.rallies : [];

  const result = action && previewAction(log, addMissingRallies(action, missingRallies));
  const preview = result?.ok ? result.value : null;
  const violation = result?.ok === false ? result.error : null;
  const unfinishedSet = !lockedReason && violation?.code === 'setUnfinished' ? violation : null;
  const { struck = [], restored = [] } = preview ?? {};
  const changes = preview
    ? [...(entryChange ? [entryChange] : []), ...changesBetween(t, state, preview.after)]
    : [];

  const describeSkipped = (skipped: SkippedEvent) =>
    `${eventText(t, state.teams, skipped.event)}. ${getViolationText(t, skipped.violation)}`;
  const describeViolation = (error: MatchViolation) =>
    [getViolationText(t, error), ...(error.broken ?? []).map(describeSkipped)].join('\n');
  const errorText = lockedReason ?? (violation && describeViolation(violation));

  const footer = (
    <Row>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Button
        grow
        variant="primary"
        label={
          struck.length > 0
            ? t('match.change.applyAndStrike', { count: struck.length })
            : (confirmLabel ?? t('match.change.apply'))
        }
        disabledReason={
          errorText ||
          (!action && incompleteReason) ||
          (changes.length === 0 && t('match.change.none'))
        }
        onPress={() => preview && finish(desk, preview.action)}
      />
    </Row>
  );

  return (
    <Sheet open onClose={desk.close} {...sheetProps} footer={footer}>
      {children}
      {(unfinishedSet || missingRallies.length > 0) && (
        <MissingRallies
          state={state}
          unfinishedSet={unfinishedSet}
          value={missingRallies}
          onChange={(rallies) => setEntered({ action, rallies })}
        />
      )}
      {!!errorText && !unfinishedSet && <Notice kind="error" message={errorText} />}
      {struck.length > 0 && (
        <Notice
          kind="warning"
          title={t('refusal.breaksLaterEvents')}
          message={struck.map(describeSkipped).join('\n')}
        />
      )}
      {restored.length > 0 && (
        <Notice
          title={t('match.change.restored')}
          message={restored.map((entry) => entryText(t, state.teams, entry)).join('\n')}
        />
      )}
      {!errorText && (action || !incompleteReason) && <ChangeList changes={changes} />}
    </Sheet>
  );
}
