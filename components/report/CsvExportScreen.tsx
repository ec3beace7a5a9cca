import { DivisionChips } from '@/components/tournament/DivisionChips';
import { useScope } from '@/components/tournament/scope';
import { Card, Icon, ListRow, Screen, Text, toast, type IconName } from '@/components/ui';
import { selectDivision } from '@/core/tournament/view/queries';
import { reportUnexpectedError } from '@/lib/errors';
import { useWords } from '@/lib/i18n/useWords';
import { offerFile } from '@/lib/offerFile';
import { createFileName } from '@/lib/report/parts';
import { renderCsv, type CsvKind } from '@/lib/report/tournament/csv';
import { getSelectedDivisionName } from '@/lib/report/tournament/heading';

export function CsvExportScreen() {
  const words = useWords();
  const { t } = words;
  const { tournament, view: wholeView, divisionId, setDivisionId } = useScope();
  const view = selectDivision(wholeView, divisionId);

  async function exportFile(kind: CsvKind, title: string) {
    const divisionName = getSelectedDivisionName(tournament, view);
    try {
      const text = renderCsv(words, kind, tournament, view);
      await offerFile(createFileName([tournament.name, divisionName, title]), 'csv', text);
    } catch (error) {
      reportUnexpectedError(error);
      toast(t('csv.failed'), 'error');
    }
  }

  const renderRow = (kind: CsvKind, icon: IconName, title: string) => (
    <ListRow
      icon={icon}
      title={title}
      trailing={<Icon name="share-outline" tone="accent" />}
      onPress={() => exportFile(kind, title)}
    />
  );

  return (
    <Screen title={t('csv.title')} subtitle={tournament.name}>
      <DivisionChips divisions={tournament.divisions} value={divisionId} onChange={setDivisionId} />
      <Card>
        {renderRow('fixtures', 'calendar-outline', t('csv.fixtures'))}
        {view.tables.length > 0 &&
          renderRow('standings', 'list-outline', t('tournament.standings'))}
        {view.divisions.some(({ ranking }) => ranking) ? (
          renderRow('ranking', 'trophy-outline', t('tournament.finalRanking'))
        ) : (
          <ListRow
            icon="trophy-outline"
            title={t('tournament.finalRanking')}
            subtitle={t('csv.noRanking')}
          />
        )}
      </Card>
      <Text variant="caption" tone="muted">
        {t('csv.hint')}
      </Text>
    </Screen>
  );
}
