import { useState } from 'react';
import { ColumnPicker } from '@/components/import/ColumnPicker';
import { ImportSource } from '@/components/import/ImportSource';
import { SkippedRows } from '@/components/import/SkippedRows';
import { useImportTable } from '@/components/import/useImportTable';
import {
  Badge,
  Button,
  Card,
  Column,
  PlayerDisc,
  Row,
  SectionTitle,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/ui';
import type { Player } from '@/core/schemas/team';
import { parseRosterTable, readRoster, ROSTER_FIELDS } from '@/core/team/roster';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { ROLE_TONES } from './RoleButton';

type Props = { roster: Player[]; onChange: (roster: Player[]) => void; onClose: () => void };

export function PasteRosterSheet({ roster, onChange, onClose }: Props) {
  const { t } = useWords();
  const { newId } = useStores();
  const [text, setText] = useState('');
  const [replacing, setReplacing] = useState(false);
  const kept = replacing ? [] : roster;
  const { table, setMapping } = useImportTable(text, parseRosterTable);
  const result = readRoster(table, kept);
  const count = result.items.length;

  function accept() {
    onChange([...kept, ...result.items.map((player) => ({ ...player, id: newId() }))]);
    onClose();
  }

  return (
    <Sheet
      open
      tall
      dirty={!!text.trim()}
      onClose={onClose}
      title={t('paste.title')}
      footer={
        <Button
          variant="primary"
          label={count ? t('paste.add', { count }) : t('common.add')}
          disabledReason={!count && t('paste.nobody')}
          onPress={accept}
        />
      }
    >
      <ImportSource
        label={t('paste.field')}
        hint={t('paste.hint')}
        placeholder={t('paste.example')}
        value={text}
        onChange={setText}
      />
      {roster.length > 0 && (
        <SwitchRow label={t('paste.replace')} value={replacing} onChange={setReplacing} />
      )}
      <ColumnPicker table={table} fields={ROSTER_FIELDS} onChange={setMapping} />
      <SkippedRows result={result} />
      {count > 0 && (
        <>
          <SectionTitle title={t('paste.preview')} />
          <Card role="list">
            {result.items.map(({ number, name, role, licence }) => (
              <Row key={number} role="listitem" gap="md">
                <PlayerDisc number={number} size={36} />
                <Column grow gap="xs">
                  <Text>{name || '—'}</Text>
                  {!!licence && (
                    <Text variant="caption" tone="muted">
                      {licence}
                    </Text>
                  )}
                </Column>
                {role !== 'player' && (
                  <Badge label={t(`team.roles.${role}`)} tone={ROLE_TONES[role]} />
                )}
              </Row>
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}
