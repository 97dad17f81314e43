import { useIsFocused } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { parseBarcode } from '#domain/barcode';
import { PALETTES } from '#domain/palette';
import { BarcodeScanner } from '../../../components/device/BarcodeScanner';
import { makeStyles, radius, size, space } from '../../../components/theme';
import { Notice, Text, useOpenSettings } from '../../../components/ui';
import { watchForeground } from '../../../utils/device/foreground';
import { useCameraPermission } from '../../../utils/hooks/useCameraPermission';
import { useKeyboardOpen } from '../../../utils/hooks/useKeyboardOpen';
import { useWords } from '../../../utils/strings';

const QUOTED_LENGTH = 80;

export function Viewfinder({ onTicket }: { onTicket(barcode: string): void }): ReactElement {
  const { t } = useWords();
  const styles = useStyles();
  const { access, request, openSettings } = useCameraPermission();
  const explainSettings = useOpenSettings();
  const [inFront, setInFront] = useState(true);
  const [stranger, setStranger] = useState<string | null>(null);
  const active = useIsFocused() && inFront;
  const fullHeight = useWindowDimensions().height * 0.38;
  // The field below has to stay above the keyboard.
  const frame = [styles.frame, { height: useKeyboardOpen() ? 64 : fullHeight }];

  useEffect(() => void request(), [request]);
  useEffect(() => watchForeground(setInFront), []);

  function onCodes(texts: string[]): void {
    const ticket = texts.map(parseBarcode).find(Boolean);
    if (ticket) onTicket(ticket.canonical);
    else setStranger(truncate(texts[0]?.replace(/\s+/g, ' ').trim(), { length: QUOTED_LENGTH, omission: '…' }));
  }

  if (access === 'undetermined') return <View style={frame} />;
  if (access === 'denied') {
    const onPress = async (): Promise<void> => void ((await openSettings()) || explainSettings());
    const action = { label: t('common.settings.link'), onPress };
    return <Notice tone="warn" icon="camera-off-outline" message={t('survey.scan.denied')} action={action} />;
  }
  return (
    <BarcodeScanner
      active={active}
      onCodes={onCodes}
      fallback={<Notice tone="warn" icon="camera-off-outline" message={t('survey.scan.noCamera')} />}
    >
      {(picture) => (
        <View style={styles.finder}>
          <View style={frame}>
            {picture}
            <View style={styles.target}>
              <View style={styles.beam} />
            </View>
          </View>
          {stranger === null ? (
            <Text color="inkSoft" center>
              {t('survey.scan.aim')}
            </Text>
          ) : (
            <Notice tone="error" message={t('survey.scan.notATicket', { text: stranger })} />
          )}
        </View>
      )}
    </BarcodeScanner>
  );
}

// Whatever the theme, the marks lie over a camera's picture.
const useStyles = makeStyles(() => ({
  finder: { gap: space.md },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: PALETTES.dark.sunken,
  },
  target: {
    width: '84%',
    height: '64%',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: PALETTES.light.card,
    boxShadow: `0 0 0 ${size.contentWidth}px ${PALETTES.light.scrim}`,
  },
  beam: { height: 2, marginHorizontal: space.md, backgroundColor: PALETTES.light.accent },
}));
