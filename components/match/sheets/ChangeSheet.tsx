import type { ReactNode } from 'react';
import { Button, Column, Notice, Sheet } from '@/components/ui';
import { previewAction } from '@/core/match/previewAction';
import type { Action } from '@/core/schemas/action';
import { changesBetween } from '@/lib/i18n/changeWords';
import { eventText } from '@/lib/i18n/eventWords';
import { getViolationText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { TapShield } from '../board/TapShield';
import type { Desk } from '../desk';
import { useResultLock } from '../useResultLock';
import { ChangeList } from './ChangeList';
import { finish } from './finish';

type Props = {
  desk: Desk;
  title: string;
  subtitle?: string;
  /** Null while the inputs are invalid. */
  action: Action | null;
  confirmLabel?: string;
  /** Closing the sheet would discard input, so it requires confirmation. */
  dirty?: boolean;
  /** The inputs that define `action`. */
  children?: ReactNode;
};

/** Shows what an action will change, or why it cannot be taken, before it is applied. */
export function ChangeSheet({ desk, action, confirmLabel, dirty, children, ...titles }: Props) {
  const { t } = useWords();
  const { state, log } = desk.match;
  const lockedReason = useResultLock(desk.id);
  const outcome = action && previewAction(log, action);
  const forecast = outcome?.ok ? outcome.value : null;
  const reason = lockedReason ?? (outcome?.ok === false && getViolationText(t, outcome.error));
  const changes = forecast ? changesBetween(t, state, forecast.after) : [];
  const struck = (forecast?.struck ?? []).map(
    ({ event, violation }) =>
      `${eventText(t, state.teams, event)}. ${getViolationText(t, violation)}`,
  );

  return (
    <Sheet
      open
      dirty={dirty}
      onClose={desk.close}
      {...titles}
      footer={
        <Column>
          <Button
            variant="primary"
            label={
              struck.length > 0
                ? t('match.change.applyAndStrike', { count: struck.length })
                : (confirmLabel ?? t('match.change.apply'))
            }
            disabledReason={reason || (changes.length === 0 && t('match.change.none'))}
            onPress={() => forecast && finish(desk, forecast.action)}
          />
          <TapShield />
        </Column>
      }
    >
      {children}
      {struck.length > 0 && (
        <Notice kind="warning" title={t('refusal.breaksLaterEvents')} message={struck.join('\n')} />
      )}
      {reason ? <Notice kind="error" message={reason} /> : <ChangeList changes={changes} />}
    </Sheet>
  );
}
