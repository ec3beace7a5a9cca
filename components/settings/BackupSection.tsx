import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Button, Card, Notice, Row, SectionTitle, Text } from '@/components/ui';
import {
  MAX_BACKUP_MEGABYTES,
  MAX_BACKUP_SIZE,
  type BackupProblem,
  type RestoreReport,
} from '@/lib/backup/backup';
import { offerFile } from '@/lib/offerFile';
import { useWords } from '@/lib/i18n/useWords';
import { pickFile } from '@/lib/pickFile';
import type { ImportOptions } from '@/lib/storage/importing';
import { useAccount, useGuestData } from '@/store/accountHooks';
import { useStores } from '@/store/StoresProvider';
import { RestoreReportNotice } from './RestoreReportNotice';

type Outcome = { error: string } | { report: RestoreReport; fileText: string } | undefined;

const KNOWN_PROBLEMS = ['tooLarge', 'notABackup', 'newerFormat', 'damaged', 'notSaved'] as const;

export function BackupSection() {
  const { t } = useWords();
  const { backups } = useStores();
  const account = useAccount();
  const guestData = useGuestData();
  const [running, setRunning] = useState<'save' | 'restore'>();
  const [outcome, setOutcome] = useState<Outcome>();
  const fileFailed: Outcome = { error: t('backup.fileFailed') };

  async function save(): Promise<Outcome> {
    const backup = await backups.save();
    if (!backup.ok) return fileFailed;
    await offerFile(`rallybook-${lightFormat(new Date(), 'yyyy-MM-dd')}`, 'json', backup.value);
  }

  const describeProblem = (problem: BackupProblem | 'notSaved'): Outcome => ({
    error: t(`backup.${problem}`, { limit: MAX_BACKUP_MEGABYTES }),
  });

  async function restore(fileText: string, options?: ImportOptions): Promise<Outcome> {
    const result = await backups.restore(fileText, options);
    if (result.ok) return { report: result.value, fileText };
    const problem = KNOWN_PROBLEMS.find((known) => known === result.error);
    return problem ? describeProblem(problem) : { error: t('failure.unexpected') };
  }

  async function pickAndRestore(): Promise<Outcome> {
    const file = await pickFile();
    if (!file) return;
    return file.size > MAX_BACKUP_SIZE ? describeProblem('tooLarge') : restore(await file.text());
  }

  async function run(job: typeof running, work: Promise<Outcome>) {
    setRunning(job);
    setOutcome(undefined);
    setOutcome(await work.catch(() => fileFailed));
    setRunning(undefined);
  }

  return (
    <>
      <SectionTitle title={t('backup.title')} />
      <Card>
        <Text tone="muted">{t(account ? 'backup.accountHint' : 'backup.hint')}</Text>
        {outcome && 'error' in outcome && <Notice kind="error" message={outcome.error} />}
        {outcome && 'report' in outcome && (
          <RestoreReportNotice
            report={outcome.report}
            onOverwrite={() => run('restore', restore(outcome.fileText, { overwrite: true }))}
          />
        )}
        <Row wrap>
          <Button
            grow
            icon="download-outline"
            label={t('backup.save')}
            busy={running === 'save'}
            disabledReason={guestData.total === 0 && t('backup.nothingToSave')}
            onPress={() => run('save', save())}
          />
          <Button
            grow
            icon="folder-open-outline"
            label={t('backup.restore')}
            busy={running === 'restore'}
            onPress={() => run('restore', pickAndRestore())}
          />
        </Row>
      </Card>
    </>
  );
}
