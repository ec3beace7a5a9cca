import { useState } from 'react';
import { Button, Card, Notice, Row, SectionTitle, Text } from '@/components/ui';
import { err } from '@/core/result';
import { MAX_BACKUP_MEGABYTES, MAX_BACKUP_SIZE } from '@/lib/backup/backup';
import { offerBackupFile, pickBackupFile } from '@/lib/backup/backupFile';
import { useWords } from '@/lib/i18n/useWords';
import { useAccount, useGuestData } from '@/store/accountHooks';
import { useStores } from '@/store/StoresProvider';

type Report = { kind: 'success' | 'error'; message: string } | undefined;

export function BackupSection() {
  const { t } = useWords();
  const { backups } = useStores();
  const account = useAccount();
  const { teams, matches } = useGuestData();
  const [running, setRunning] = useState<'save' | 'restore'>();
  const [report, setReport] = useState<Report>();
  const fileFailed: Report = { kind: 'error', message: t('backup.fileFailed') };

  async function save(): Promise<Report> {
    const backup = await backups.save();
    if (!backup.ok) return fileFailed;
    await offerBackupFile(backup.value);
  }

  async function restore(): Promise<Report> {
    const file = await pickBackupFile();
    if (!file) return;
    const outcome =
      file.size > MAX_BACKUP_SIZE ? err('tooLarge') : await backups.restore(await file.text());
    if (!outcome.ok) {
      return {
        kind: 'error',
        message: t(`backup.${outcome.error}`, { limit: MAX_BACKUP_MEGABYTES }),
      };
    }
    const added = outcome.value.teams + outcome.value.matches;
    return {
      kind: 'success',
      message: t(added ? 'backup.restored' : 'backup.nothingNew', outcome.value),
    };
  }

  async function run(job: typeof running, work: Promise<Report>) {
    setRunning(job);
    setReport(undefined);
    setReport(await work.catch(() => fileFailed));
    setRunning(undefined);
  }

  return (
    <>
      <SectionTitle title={t('backup.title')} />
      <Card>
        <Text tone="muted">{t(account ? 'backup.accountHint' : 'backup.hint')}</Text>
        {report && <Notice {...report} />}
        <Row wrap>
          <Button
            grow
            icon="download-outline"
            label={t('backup.save')}
            busy={running === 'save'}
            disabledReason={teams + matches === 0 && t('backup.nothingToSave')}
            onPress={() => run('save', save())}
          />
          <Button
            grow
            icon="folder-open-outline"
            label={t('backup.restore')}
            busy={running === 'restore'}
            onPress={() => run('restore', restore())}
          />
        </Row>
      </Card>
    </>
  );
}
