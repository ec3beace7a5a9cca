import { Column, Notice, Text } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { MAX_LICENCE_LENGTH, MAX_ROSTER } from '@/core/schemas/team';
import type { ImportResult, SkipReason } from '@/core/team/table';
import { useWords } from '@/lib/i18n/useWords';
import { TooLongNotice } from './TooLongNotice';

const MAX_VISIBLE_ROWS = 50;

const LIMITS: Partial<Record<SkipReason, number>> = {
  longLicence: MAX_LICENCE_LENGTH,
  rosterFull: MAX_ROSTER,
};

/** Lists each row that is not imported, with the reason. */
export function SkippedRows({ result }: { result: ImportResult<unknown> }) {
  const { t } = useWords();
  const { skippedRows, isTooLong } = result;
  if (isTooLong) return <TooLongNotice />;
  if (!skippedRows.length) return null;
  return (
    <Notice
      kind={skippedRows.every(({ reason }) => reason === 'heading') ? 'info' : 'warning'}
      message={t('paste.leftOut', { count: skippedRows.length })}
    >
      {skippedRows.slice(0, MAX_VISIBLE_ROWS).map(({ line, text, reason }) => (
        <Column key={line} gap="xs">
          <Text variant="label">{t('paste.line', { line, text })}</Text>
          <Text variant="caption">
            {t(`paste.reasons.${reason}`, { limit: LIMITS[reason] ?? MAX_NAME_LENGTH })}
          </Text>
        </Column>
      ))}
    </Notice>
  );
}
