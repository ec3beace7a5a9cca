import { dequal } from 'dequal';
import { useState } from 'react';
import {
  attempt,
  Button,
  goBack,
  Notice,
  Screen,
  Segmented,
  Text,
  useLeaveGuard,
} from '@/components/ui';
import { filterDetails, getRecordDetails, toSheetRecord } from '@/core/scoreSheet/details';
import { getSignedSheet } from '@/core/scoreSheet/signatures';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { MatchFields } from './MatchFields';
import { OfficialFields } from './OfficialFields';
import { TeamFields } from './TeamFields';
import type { MatchProps } from './WithMatch';

const TABS = ['match', 'officials', 'teams'] as const;
const FIELDS_BY_TAB = { match: MatchFields, officials: OfficialFields, teams: TeamFields };

export function DetailsScreen({ match, record }: MatchProps) {
  const { t } = useWords();
  const { matches } = useStores();
  const [original] = useState(() => getRecordDetails(record));
  const [draft, setDraft] = useState(original);
  const [tab, setTab] = useState<(typeof TABS)[number]>('match');
  const [isSaving, setIsSaving] = useState(false);
  const leave = useLeaveGuard(!dequal(filterDetails(draft), original));
  const isSigned = getSignedSheet(match, record).signatures.some(
    ({ status }) => status === 'valid',
  );
  const Fields = FIELDS_BY_TAB[tab];

  async function save() {
    setIsSaving(true);
    const result = matches.edit(record.id, toSheetRecord(draft), toSheetRecord(original));
    if (await attempt(t, result)) leave(goBack);
    else setIsSaving(false);
  }

  return (
    <Screen
      title={t('details.title')}
      header={
        <Segmented
          tabs
          label={t('details.title')}
          options={TABS.map((value) => ({ value, label: t(`details.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={<Button variant="primary" label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <Text variant="caption" tone="muted">
        {t('details.optional')}
      </Text>
      {isSigned && <Notice message={t('details.signedHint')} />}
      <Fields
        match={match}
        record={record}
        draft={draft}
        onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      />
    </Screen>
  );
}
