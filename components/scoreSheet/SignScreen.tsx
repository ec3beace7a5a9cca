import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePress } from '@/components/match/usePress';
import {
  Button,
  confirm,
  goBack,
  IconButton,
  Screen,
  Text,
  TextField,
  useLeaveGuard,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import type { Signature, Strokes } from '@/core/schemas/scoreSheet';
import { closesMatch } from '@/core/scoreSheet/approvals';
import { getDetailSide } from '@/core/scoreSheet/details';
import { getSigningContent, type SigningRole } from '@/core/scoreSheet/signatures';
import { getSignerName } from '@/core/scoreSheet/signers';
import { useIsKeyboardUp } from '@/lib/hooks/useIsKeyboardUp';
import { getSignerText } from '@/lib/i18n/scoreSheetWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { getScoreSheetPath } from './ScoreSheetLinks';
import { SignaturePad } from './SignaturePad';
import { SignedResult, SignedRoster } from './SignedContent';
import type { MatchProps } from './WithMatch';

/** Shows what `signer` confirms at `stage`, beside a pad that never scrolls. */
export function SignScreen({ match, record, stage, signer }: MatchProps & SigningRole) {
  const { t } = useWords();
  const press = usePress(record.id);
  const { width, height } = useWindowDimensions();
  const isKeyboardUp = useIsKeyboardUp();
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [typedName, setTypedName] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const leave = useLeaveGuard(strokes.length > 0 || typedName !== '');
  const side = getDetailSide(signer);

  // Memoized, because every point of a stroke renders this screen.
  const content = useMemo(
    () => getSigningContent(match, record, { stage, signer }),
    [match, record, stage, signer],
  );
  const summary = useMemo(
    () =>
      stage === 'preMatch' && side ? (
        <SignedRoster match={match} details={content.details} side={side} />
      ) : (
        <SignedResult match={match} details={content.details} />
      ),
    [match, content, stage, side],
  );
  const knownName = getSignerName(match.state, content.details, signer);
  const signerText = getSignerText(t, match.state.teams, signer);

  async function save(signedStrokes: Signature['strokes']) {
    setIsSaving(true);
    const name = knownName || typedName.trim();
    const payload = { stage, signer, name, strokes: signedStrokes, ...content };
    if (await press({ type: 'signature', payload })) leave(goBack);
    else setIsSaving(false);
  }

  async function recordRefusal() {
    const question = {
      title: t('signature.refuseQuestion'),
      message: signerText,
      confirmLabel: t('note.record'),
    };
    if (await confirm(question)) await save(null);
  }

  const isLandscape = width > height;
  return (
    <Screen
      title={signerText}
      subtitle={dotted(t(`signature.stage.${stage}`), knownName)}
      scroll={false}
      wide={isLandscape}
      actions={
        <IconButton
          icon="grid-outline"
          label={t('scoreSheet.view')}
          onPress={() => router.push(getScoreSheetPath(record.id))}
        />
      }
      footer={
        <Button
          variant="primary"
          label={t(closesMatch({ stage, signer }) ? 'signature.signAndClose' : 'signature.sign')}
          busy={isSaving}
          disabledReason={strokes.length === 0 && t('signature.drawFirst')}
          onPress={() => save(strokes)}
        />
      }
    >
      <View style={[styles.body, isLandscape && styles.sideBySide]}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.half}
          contentContainerStyle={styles.summary}
        >
          <Text variant="strong">{t(`signature.statement.${stage}`)}</Text>
          {summary}
          {!knownName && !side && (
            <TextField
              label={t('details.name')}
              autoCapitalize="words"
              maxLength={MAX_NAME_LENGTH}
              value={typedName}
              onChange={setTypedName}
            />
          )}
          {side && <Button variant="quiet" label={t('signature.refuse')} onPress={recordRefusal} />}
        </ScrollView>
        {!isKeyboardUp && (
          <View style={isLandscape && styles.half}>
            <SignaturePad strokes={strokes} onChange={setStrokes} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.md, paddingBottom: SPACE.xs },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  summary: { gap: SPACE.md },
});
