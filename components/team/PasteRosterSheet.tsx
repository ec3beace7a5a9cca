import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  PlayerDisc,
  Row,
  SectionTitle,
  Sheet,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import type { Player } from '@/core/schemas/team';
import { readRoster } from '@/core/team/roster';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { LeftOutLines } from './LeftOutLines';
import { ROLE_TONES } from './RoleButton';

type Props = { roster: Player[]; onChange: (roster: Player[]) => void; onClose: () => void };

export function PasteRosterSheet({ roster, onChange, onClose }: Props) {
  const { t } = useWords();
  const { newId } = useStores();
  const [text, setText] = useState('');
  const [replacing, setReplacing] = useState(false);
  const kept = replacing ? [] : roster;
  const pasted = readRoster(text, kept);
  const count = pasted.items.length;

  function accept() {
    onChange([...kept, ...pasted.items.map((player) => ({ ...player, id: newId() }))]);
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
      <TextField
        multiline
        autoCorrect={false}
        label={t('paste.field')}
        hint={t('paste.hint')}
        placeholder={t('paste.example')}
        value={text}
        onChange={setText}
      />
      {roster.length > 0 && (
        <SwitchRow label={t('paste.replace')} value={replacing} onChange={setReplacing} />
      )}
      <LeftOutLines pasted={pasted} />
      {count > 0 && (
        <>
          <SectionTitle title={t('paste.preview')} />
          <Card role="list">
            {pasted.items.map(({ number, name, role }) => (
              <Row key={number} role="listitem" gap="md">
                <PlayerDisc number={number} size={36} />
                <Text grow>{name || '—'}</Text>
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
