import { router } from 'expo-router';
import Svg, { Path } from 'react-native-svg';
import { Icon, ListRow } from '@/components/ui';
import { getDeviceTime } from '@/core/log/matchTime';
import type { Match } from '@/core/match/replay';
import type { SheetDetails } from '@/core/schemas/scoreSheet';
import { checkSigning, closesMatch } from '@/core/scoreSheet/approvals';
import type { SignatureEntry, SigningRole } from '@/core/scoreSheet/signatures';
import { getSignerName } from '@/core/scoreSheet/signers';
import { formatTime } from '@/lib/i18n/format';
import { getViolationText } from '@/lib/i18n/matchWords';
import { getSignerText } from '@/lib/i18n/scoreSheetWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { getSignaturePath, getSignatureViewBox } from '@/lib/signaturePath';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';

export const openSignScreen = (id: string, { stage, signer }: SigningRole) =>
  router.navigate(`/match/${id}/sign?stage=${stage}&signer=${signer}`);

type Props = {
  id: string;
  match: Match;
  details: SheetDetails;
  role: SigningRole;
  signature?: SignatureEntry;
};

export function SignerRow({ id, match, details, role, signature }: Props) {
  const { t, language } = useWords();
  const palette = usePalette();
  const isTextEnlarged = useIsTextEnlarged();
  const violation = checkSigning(match, role);
  const isValid = signature?.status === 'valid';
  const strokes = isValid ? signature.strokes : null;

  function getStatusText() {
    if (!signature) return closesMatch(role) && t('signature.closes');
    if (signature.status !== 'valid') return t(`signature.status.${signature.status}`);
    if (!signature.strokes) return t('signature.refused');
    return t('signature.signedAt', { time: formatTime(language, getDeviceTime(signature.event)) });
  }

  const signedIcon = strokes ? 'checkmark-circle' : 'close-circle';
  return (
    <ListRow
      leading={
        <Icon
          name={isValid ? signedIcon : 'ellipse-outline'}
          size={24}
          tone={strokes ? 'fine' : 'muted'}
        />
      }
      title={getSignerText(t, match.state.teams, role.signer)}
      subtitle={dotted(
        getSignerName(match.state, details, role.signer) || signature?.name,
        getStatusText(),
      )}
      disabledReason={violation && getViolationText(t, violation)}
      onPress={isValid && violation ? undefined : () => openSignScreen(id, role)}
      trailing={
        strokes && !isTextEnlarged ? (
          <Svg aria-hidden width={72} height={36} viewBox={getSignatureViewBox(strokes)}>
            <Path d={getSignaturePath(strokes)} fill={palette.text} />
          </Svg>
        ) : undefined
      }
    />
  );
}
