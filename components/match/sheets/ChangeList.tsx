import { Card, Column, Icon, Row, SectionTitle, Text } from '@/components/ui';
import type { Change } from '@/lib/i18n/changeWords';
import { useWords } from '@/lib/i18n/useWords';

export function ChangeList({ changes }: { changes: readonly Change[] }) {
  const { t } = useWords();
  return (
    <>
      <SectionTitle title={t('match.change.title')} />
      <Card>
        {changes.length === 0 && <Text tone="muted">{t('match.change.none')}</Text>}
        {changes.map(({ label, before = '—', after }, index) => (
          <Column
            key={index}
            gap="xs"
            accessible
            role="group"
            aria-label={t('match.change.spoken', { label, before, after })}
          >
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Row wrap>
              <Text tone="muted">{before}</Text>
              <Icon name="arrow-forward" size={16} tone="accent" />
              <Text variant="strong">{after}</Text>
            </Row>
          </Column>
        ))}
      </Card>
    </>
  );
}
