import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useScope } from '@/components/tournament/scope';
import {
  Button,
  Card,
  Column,
  List,
  ListRow,
  Loading,
  Screen,
  Segmented,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import {
  getTargetKey,
  isSameTarget,
  PASS_KINDS,
  type Pass,
  type PassKind,
  type PassTarget,
} from '@/core/schemas/pass';
import { isInactiveTarget, listPassTargets } from '@/core/tournament/passTargets';
import { formatDateTime } from '@/lib/i18n/format';
import { getTargetDivisionName, getTargetName } from '@/lib/i18n/passWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { AppResult } from '@/lib/errors';
import { useStores } from '@/store/StoresProvider';
import { PassFailureNotice } from './PassFailureNotice';
import { PassSheet } from './PassSheet';

type RowProps = { target: PassTarget; pass: Pass | undefined; onPress: () => void };

function TargetRow({ target, pass, onPress }: RowProps) {
  const { t, language } = useWords();
  const { tournament } = useScope();
  const inactiveText = t(target.kind === 'court' ? 'dashboard.court.closed' : 'entrant.withdrawn');
  return (
    <Card>
      <ListRow
        icon="qr-code-outline"
        title={getTargetName(t, tournament, target)}
        subtitle={dotted(
          getTargetDivisionName(tournament, target),
          isInactiveTarget(tournament, target) && inactiveText,
          pass
            ? t('pass.active', {
                date: formatDateTime(language, pass.expiresAt, tournament.timeZone),
              })
            : t('pass.none'),
        )}
        onPress={onPress}
      />
    </Card>
  );
}

/** The organizer's lists of courts, teams and the desk, each with its pass. */
export function PassesScreen() {
  const { t } = useWords();
  const { passes } = useStores();
  const { tournament } = useScope();
  const { id, name, season } = tournament;
  const [kind, setKind] = useState<PassKind>(season ? 'team' : 'court');
  const [issued, setIssued] = useState<AppResult<Pass[]>>();
  const [openTarget, setOpenTarget] = useState<PassTarget>();

  const loadPasses = useCallback(() => void passes.listPasses(id).then(setIssued), [passes, id]);
  useFocusEffect(loadPasses);

  function closeSheet() {
    setOpenTarget(undefined);
    loadPasses();
  }

  // An inactive target stays listed while it has a pass to revoke.
  const listRows = (issuedPasses: Pass[]) =>
    listPassTargets(tournament)
      .filter((target) => target.kind === kind)
      .map((target) => ({ target, pass: issuedPasses.find((pass) => isSameTarget(pass, target)) }))
      .filter(({ target, pass }) => pass || !isInactiveTarget(tournament, target));

  const header = (
    <Column style={styles.header}>
      <Segmented
        tabs
        label={t('pass.title')}
        options={PASS_KINDS.map((value) => ({ value, label: t(`pass.tab.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text tone="muted">{t(`pass.about.${kind}`)}</Text>
      {!issued && <Loading />}
      {issued && !issued.ok && (
        <PassFailureNotice error={issued.error} tournamentId={id} onRetry={loadPasses} />
      )}
    </Column>
  );
  const footer = issued?.ok && (
    <Button
      variant="primary"
      icon="print-outline"
      label={t(kind === 'desk' ? 'pass.printOne' : 'pass.print')}
      onPress={() => router.push(`/report/passes/${id}?kind=${kind}`)}
    />
  );

  return (
    <Screen title={t('pass.title')} subtitle={name} scroll={false} footer={footer}>
      <List
        data={issued?.ok ? listRows(issued.value) : []}
        keyExtractor={({ target }) => getTargetKey(target)}
        renderItem={({ item }) => (
          <TargetRow {...item} onPress={() => setOpenTarget(item.target)} />
        )}
        ListHeaderComponent={header}
      />
      {openTarget && <PassSheet target={openTarget} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.md } });
