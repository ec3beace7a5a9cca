import { useRef, useState, type ReactNode } from 'react';
import { Button, ControlRow, Screen, Text, toast } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';
import { canShareReports, printReport, shareReport } from '@/lib/report/output';
import type { Report } from '@/lib/report/parts';
import { ReportPreview } from './ReportPreview';

const OUTPUTS = { share: shareReport, print: printReport };

type Output = keyof typeof OUTPUTS;

type Props = {
  title: string;
  hint?: string;
  report: Report;
  /** Controls above the preview. */
  children?: ReactNode;
};

/** Previews any report, then shares or prints it. */
export function ReportScreen({ title, hint, report, children }: Props) {
  const { t } = useWords();
  const frame = useRef<HTMLIFrameElement>(null);
  const [busy, setBusy] = useState<Output | null>(null);

  async function send(output: Output) {
    if (busy) return;
    setBusy(output);
    await OUTPUTS[output](report, frame.current).catch(() => toast(t('report.failed'), 'error'));
    setBusy(null);
  }

  const footer = (
    <ControlRow>
      {canShareReports && (
        <Button
          grow
          variant="primary"
          icon="share-outline"
          label={t('common.share')}
          busy={busy === 'share'}
          onPress={() => send('share')}
        />
      )}
      <Button
        grow
        variant={canShareReports ? 'secondary' : 'primary'}
        icon="print-outline"
        label={t(canShareReports ? 'report.print' : 'report.printOrSave')}
        busy={busy === 'print'}
        onPress={() => send('print')}
      />
    </ControlRow>
  );

  return (
    <Screen
      title={title}
      subtitle={[report.fileName, 'pdf'].join('.')}
      scroll={false}
      wide={report.paper.orientation === 'landscape'}
      footer={footer}
    >
      {children}
      {hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
      <ReportPreview title={title} report={report} frameRef={frame} />
    </Screen>
  );
}
