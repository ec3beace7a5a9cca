import { useState } from 'react';
import { DivisionChips } from '@/components/tournament/DivisionChips';
import { useScope } from '@/components/tournament/scope';
import { Segmented } from '@/components/ui';
import { tournamentPath } from '@/core/public/addresses';
import { selectDivision } from '@/core/tournament/view/queries';
import { useWords } from '@/lib/i18n/useWords';
import { createOrderOfPlayReport, type PageGrouping } from '@/lib/report/tournament/orderOfPlay';
import { tournamentReport } from '@/lib/report/tournament/tournamentReport';
import { useStores } from '@/store/StoresProvider';
import { ReportScreen } from './ReportScreen';

type DocumentKind = 'report' | PageGrouping;

export function TournamentReportScreen() {
  const words = useWords();
  const { t } = words;
  const { serverUrl } = useStores();
  const { tournament, view: wholeView, publication, divisionId, setDivisionId } = useScope();
  const [selectedKind, setSelectedKind] = useState<DocumentKind>('report');

  const view = selectDivision(wholeView, divisionId);
  const kinds: DocumentKind[] =
    view.tables.length > 0 ? ['report', 'groups', 'courts'] : ['report', 'courts'];
  const kind = kinds.includes(selectedKind) ? selectedKind : 'report';
  const slug = publication.published && publication.slug;
  const link = serverUrl && slug ? serverUrl + tournamentPath(slug) : null;
  return (
    <ReportScreen
      title={t(kind === 'report' ? 'report.tournament' : 'report.orderOfPlay')}
      hint={link ? undefined : t('report.publishForCode')}
      report={
        kind === 'report'
          ? tournamentReport(words, tournament, view, link)
          : createOrderOfPlayReport(words, tournament, view, link, kind)
      }
    >
      <Segmented
        label={t('report.document')}
        options={kinds.map((value) => ({ value, label: t(`report.kind.${value}`) }))}
        value={kind}
        onChange={setSelectedKind}
      />
      <DivisionChips divisions={tournament.divisions} value={divisionId} onChange={setDivisionId} />
    </ReportScreen>
  );
}
