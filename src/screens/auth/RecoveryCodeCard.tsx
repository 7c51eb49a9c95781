import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {PixelFrame} from '../../components/PixelFrame';
import {useServices} from '../../context/useServices';
import {spacing} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {useAnnouncement} from '../../utils/useAnnouncement';

/** The code and its copy button, which confirms inline because a toast would sit under the modal. */
export function RecoveryCodeCard({
  recoveryCode,
}: {
  recoveryCode: string;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {clipboard} = useServices().adapters;
  const [copyResult, setCopyResult] = useState<'copied' | 'failed'>();
  const isCopied = copyResult === 'copied';
  useAnnouncement(isCopied ? t('auth.recoveryCode.copied') : null);

  return (
    <Card>
      <PixelFrame
        borderColor={colors.goldFrame}
        fillColor={colors.goldFill}
        style={styles.frame}>
        {/* The pixel font is too coarse for characters that must be transcribed exactly. */}
        <AppText selectable isCentered style={styles.code}>
          {recoveryCode}
        </AppText>
      </PixelFrame>
      <Button
        variant="secondary"
        icon={isCopied ? 'check' : 'copy'}
        label={t(`auth.recoveryCode.${isCopied ? 'copied' : 'copy'}`)}
        onPress={() =>
          clipboard.copyText(recoveryCode).then(
            () => setCopyResult('copied'),
            () => setCopyResult('failed'),
          )
        }
      />
      {copyResult === 'failed' && (
        <Notice tone="error" message={t('auth.recoveryCode.copyFailed')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', padding: spacing.md},
  code: {
    maxWidth: 260,
    fontSize: 24,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: 2,
  },
});
