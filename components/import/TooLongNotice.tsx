import { Notice } from '@/components/ui';
import { MAX_IMPORT_LENGTH, MAX_IMPORT_LINES } from '@/core/team/table';
import { formatNumber } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';

export function TooLongNotice() {
  const { t, language } = useWords();
  const message = t('paste.overLimit', {
    lines: formatNumber(language, MAX_IMPORT_LINES),
    characters: formatNumber(language, MAX_IMPORT_LENGTH),
  });
  return <Notice kind="error" message={message} />;
}
