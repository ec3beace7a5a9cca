import { Column, Notice, Text } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { MAX_ROSTER } from '@/core/schemas/team';
import { MAX_PASTE_LENGTH, type Pasted } from '@/core/team/pastedLines';
import { formatNumber } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';

const MOST_SHOWN = 50;

/** Names each line of a paste that was not taken, and says why. */
export function LeftOutLines({ pasted: { leftOut, tooLong } }: { pasted: Pasted<unknown> }) {
  const { t, language } = useWords();
  if (tooLong) {
    const limit = formatNumber(language, MAX_PASTE_LENGTH);
    return <Notice kind="error" message={t('paste.tooLong', { limit })} />;
  }
  if (!leftOut.length) return null;
  return (
    <Notice
      kind={leftOut.every(({ reason }) => reason === 'heading') ? 'info' : 'warning'}
      message={t('paste.leftOut', { count: leftOut.length })}
    >
      {leftOut.slice(0, MOST_SHOWN).map(({ line, text, reason }) => (
        <Column key={line} gap="xs">
          <Text variant="label" numberOfLines={2}>
            {t('paste.line', { line, text })}
          </Text>
          <Text variant="caption">
            {t(`paste.reasons.${reason}`, {
              limit: reason === 'rosterFull' ? MAX_ROSTER : MAX_NAME_LENGTH,
            })}
          </Text>
        </Column>
      ))}
    </Notice>
  );
}
