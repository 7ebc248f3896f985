import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {RADIUS, SPACING} from '../../theme';
import {useAnnouncement} from '../../utils/use_announcement';
import {Button} from '../controls/button';
import {describeError} from './error_text';
import {RequestError} from './request_error';
import {useLoadedValue, useRequest} from './use_request';

const QR_CODE_SIZE = 220;
const QUIET_ZONE_SIZE = 22;

function LinkCode({url}) {
  // Required on use: on a phone it loads a CSS parser, which would slow app start.
  const QRCode = require('react-native-qrcode-svg').default;
  return (
    <View
      accessible
      role="img"
      aria-label={t('sharing.link.qrCodeLabel')}
      style={styles.code}>
      <QRCode value={url} size={QR_CODE_SIZE} quietZone={QUIET_ZONE_SIZE} />
    </View>
  );
}

/** The ways to pass `url` on: the share sheet, the clipboard and a QR code. */
export function LinkActions({url}) {
  const {clipboard, links} = useServices();
  const {error, runRequest} = useRequest();
  const [isCopied, setIsCopied] = useState(false);
  const [isCodeShown, setIsCodeShown] = useState(false);
  useAnnouncement(isCopied && t('sharing.link.copied'));

  function copyUrl() {
    clipboard.setText(url);
    setIsCopied(true);
  }

  return (
    <View style={styles.actions}>
      {isCodeShown ? (
        <LinkCode url={url} />
      ) : (
        <Button
          label={t('sharing.link.share')}
          icon={Share}
          onPress={() => runRequest(() => links.shareUrl(url))}
        />
      )}
      <RequestError message={error && t('sharing.link.shareFailed')} />
      <View style={styles.row}>
        <Button
          label={t(isCopied ? 'sharing.link.copied' : 'sharing.link.copy')}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={copyUrl}
        />
        <Button
          label={t('sharing.link.qrCode')}
          icon={QrCode}
          variant="secondary"
          isCompact
          aria-expanded={isCodeShown}
          style={styles.button}
          onPress={() => setIsCodeShown(!isCodeShown)}
        />
      </View>
    </View>
  );
}

/** LinkActions for a garden, whose key it reads from the keychain. */
export function GardenLinkActions({gardenId}) {
  const {getGardenUrl} = useStore().sharingStore;
  const {value: url, error} = useLoadedValue(getGardenUrl, gardenId);
  return url ? (
    <LinkActions url={url} />
  ) : (
    <RequestError message={describeError(error)} />
  );
}

const styles = StyleSheet.create({
  actions: {alignSelf: 'stretch', gap: SPACING.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, borderRadius: RADIUS.md},
  code: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
});
