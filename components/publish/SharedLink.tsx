import { Platform, Share, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { copyLink } from './copyLink';

/** Desktop browsers often have no share sheet. */
const canShare = Platform.OS !== 'web' || 'share' in navigator;

/** A browser reports a dismissed share sheet as an error. */
const share = (link: string) =>
  Share.share(Platform.OS === 'android' ? { message: link } : { url: link }).catch(() => {});

/** A link as a QR code and as text, to share or copy. */
export function SharedLink({ link }: { link: string }) {
  const { t } = useWords();
  return (
    <>
      <View accessible role="img" aria-label={t('publish.qrCode')} style={styles.paper}>
        <QRCode value={link} size={184} />
      </View>
      <Text variant="caption" tone="muted" centred selectable>
        {link}
      </Text>
      <Row wrap>
        {canShare && (
          <Button
            grow
            icon="share-social-outline"
            label={t('common.share')}
            onPress={() => share(link)}
          />
        )}
        <Button
          grow
          icon="copy-outline"
          label={t('publish.copyLink')}
          onPress={() => copyLink(t, link)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Scanners want dark on light, in either theme.
  paper: {
    alignSelf: 'center',
    padding: SPACE.xl,
    borderRadius: RADIUS.control,
    backgroundColor: 'white',
  },
});
