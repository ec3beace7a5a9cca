import { router } from 'expo-router';
import { Fragment } from 'react';
import { Button, Card, goBack, Screen, SectionTitle } from '@/components/ui';
import { findClosingSignature } from '@/core/log/closure';
import type { SignatureStage } from '@/core/schemas/scoreSheet';
import { getSignedSheet, hasSameRole, type SigningRole } from '@/core/scoreSheet/signatures';
import { isSignerExpected, listSigners } from '@/core/scoreSheet/signers';
import { getSignerRoleText } from '@/lib/i18n/scoreSheetWords';
import { pairingText } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { ClosedNotice } from './ClosedNotice';
import { ProtestList, ReserveProtestButton } from './ProtestList';
import { getScoreSheetPath } from './ScoreSheetLinks';
import { openSignScreen, SignerRow } from './SignerRow';
import type { MatchProps } from './WithMatch';

/** Lists who signs. Its main action suggests the next signer, and any row can be signed first. */
export function SignaturesScreen({ match, record }: MatchProps) {
  const { t } = useWords();
  const { id } = record;
  const { format, teams, phase } = match.state;
  const { details, signatures } = getSignedSheet(match, record);
  const closing = findClosingSignature(match.log);
  const isOver = phase === 'over';
  const stages: SignatureStage[] = isOver ? ['final', 'preMatch'] : ['preMatch'];

  const listRoles = (stage: SignatureStage) =>
    listSigners(format, stage).map((signer) => ({ stage, signer }));
  const findSignature = (role: SigningRole) =>
    signatures.find((signature) => hasSameRole(signature, role));
  const nextRole = listRoles(isOver ? 'final' : 'preMatch').find(
    (role) => isSignerExpected(details, role.signer) && findSignature(role)?.status !== 'valid',
  );

  const footer =
    nextRole && !closing ? (
      <Button
        variant="primary"
        label={t('signature.next', { signer: getSignerRoleText(t, nextRole.signer) })}
        onPress={() => openSignScreen(id, nextRole)}
      />
    ) : isOver ? (
      <Button
        variant="primary"
        label={t('scoreSheet.view')}
        onPress={() => router.navigate(getScoreSheetPath(id))}
      />
    ) : (
      <Button variant="primary" label={t('common.done')} onPress={goBack} />
    );

  return (
    <Screen
      title={t('report.signatures')}
      subtitle={pairingText([teams.A, teams.B])}
      footer={footer}
    >
      {closing && <ClosedNotice record={record} closing={closing} />}
      {isOver && <ProtestList id={id} match={match} />}
      {stages.map((stage) => (
        <Fragment key={stage}>
          <SectionTitle title={t(`signature.stage.${stage}`)} />
          <Card role="group" aria-label={t(`signature.stage.${stage}`)}>
            {listRoles(stage).map((role) => (
              <SignerRow
                key={role.signer}
                id={id}
                match={match}
                details={details}
                role={role}
                signature={findSignature(role)}
              />
            ))}
          </Card>
          {stage === 'final' && !closing && <ReserveProtestButton id={id} match={match} />}
        </Fragment>
      ))}
    </Screen>
  );
}
