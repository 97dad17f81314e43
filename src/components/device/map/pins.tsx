import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import type { Crowd } from '#domain/liveWait';
import type { Palette } from '#domain/palette';
import type { Face as FaceName } from '#domain/vocabulary';
import { useWords } from '../../../utils/strings';
import { DISPLAY_FONT, makeStyles, radius, useTheme } from '../../theme';
import { Face, FACE_LOOKS, Icon, type IconName } from '../../ui';
import type { MarkerBox } from './mapKit.types';

// Markers keep their size at any text size, or they would bury the map. The list has the same facts in large type.

export type WaitLook = Crowd | 'stale' | 'doubtful' | 'stopped' | 'closed' | 'unknown';

/** What a store's marker shows, and `says` aloud. A face that has not loaded is undefined. */
export type Pin = { says: string } & (
  { look: WaitLook; text: string; icon?: IconName; more?: string } | { face: FaceName | undefined }
);

export const STORE_BOX: MarkerBox = { width: 100, height: 60, anchorY: 44 };
export const CHOSEN_BOX: MarkerBox = { ...STORE_BOX, width: 156 };
export const ROUND_BOX: MarkerBox = { width: 46, height: 46, anchorY: 23 };
export const NAME_SIZE = 13;

type Color = keyof Palette;

const WAIT_LOOKS: Record<WaitLook, { ground: Color; edge: Color; ink: Color; icon?: IconName }> = {
  quiet: { ground: 'good', edge: 'good', ink: 'card', icon: 'account' },
  moderate: { ground: 'ink', edge: 'ink', ink: 'card', icon: 'account-multiple' },
  busy: { ground: 'accent', edge: 'accent', ink: 'onAccent', icon: 'account-group' },
  stale: { ground: 'warnSoft', edge: 'warn', ink: 'warn', icon: 'clock-alert-outline' },
  doubtful: { ground: 'warnSoft', edge: 'warn', ink: 'warn', icon: 'alert-outline' },
  stopped: { ground: 'accentSoft', edge: 'accent', ink: 'accent' },
  closed: { ground: 'card', edge: 'outline', ink: 'inkSoft' },
  unknown: { ground: 'card', edge: 'outline', ink: 'inkSoft', icon: 'content-cut' },
};

function Lettering({ size, color, children }: { size: number; color: Color; children: ReactNode }): ReactElement {
  const style = { fontFamily: DISPLAY_FONT, fontSize: size, lineHeight: size + 2, color: useTheme().colors[color] };
  return (
    <NativeText allowFontScaling={false} numberOfLines={1} style={style}>
      {children}
    </NativeText>
  );
}

interface StorePinProps {
  pin: Pin;
  /** Null where it would cover something. */
  name: string | null;
  isChosen: boolean;
}

export function StorePin({ pin, name, isChosen }: StorePinProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const wait = 'look' in pin ? { ...WAIT_LOOKS[pin.look], ...pin } : null;
  const face = 'face' in pin ? pin.face : undefined;
  const edge = colors[wait?.edge ?? (face ? FACE_LOOKS[face].color : 'outline')];
  return (
    <View style={styles.storeBox}>
      {wait ? (
        <View style={[styles.tag, { backgroundColor: colors[wait.ground], borderColor: edge }]}>
          {wait.icon && <Icon name={wait.icon} size={15} color={wait.ink} />}
          <Lettering size={wait.look === 'closed' || wait.look === 'stopped' ? 15 : 20} color={wait.ink}>
            {wait.text}
          </Lettering>
          {wait.more && (
            <>
              <View style={[styles.divider, { backgroundColor: colors[wait.ink] }]} />
              <Lettering size={15} color={wait.ink}>
                {wait.more}
              </Lettering>
            </>
          )}
        </View>
      ) : (
        <View style={[styles.faceDisc, { borderColor: edge }]}>{face && <Face face={face} size={32} />}</View>
      )}
      <View style={[styles.point, { borderTopColor: edge }]} />
      <View testID="pin-name" style={[styles.nameSlot, name !== null && styles.name, isChosen && styles.chosenName]}>
        {name !== null && (
          <Lettering size={NAME_SIZE} color={isChosen ? 'onAccent' : 'ink'}>
            {name}
          </Lettering>
        )}
      </View>
    </View>
  );
}

/** Round and lettered "stores", so that its number is not taken for a queue. */
export function ClusterPin({ count }: { count: number }): ReactElement {
  const { t } = useWords();
  return (
    <View style={useStyles().cluster}>
      <Lettering size={count < 1000 ? 18 : 15} color="pole">
        {count}
      </Lettering>
      <Lettering size={10} color="pole">
        {t('map.clusterUnit')}
      </Lettering>
    </View>
  );
}

export function OriginPin({ isStation }: { isStation: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.originBox}>
      <View style={styles.halo} />
      <View style={[styles.origin, isStation && styles.station]}>
        {isStation && <Icon name="train" size={16} color="card" />}
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles(({ colors }) => ({
  storeBox: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tag: {
    ...centred,
    flexDirection: 'row',
    height: 30,
    gap: 3,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  faceDisc: {
    ...centred,
    width: 38,
    height: 38,
    borderWidth: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  point: { marginTop: -1, borderTopWidth: 7, borderLeftWidth: 6, borderRightWidth: 6, borderColor: 'transparent' },
  divider: { width: 1, height: 16, marginHorizontal: 2, opacity: 0.5 },
  nameSlot: { height: STORE_BOX.height - STORE_BOX.anchorY },
  name: { maxWidth: '100%', paddingHorizontal: 3, borderRadius: 3, backgroundColor: colors.paper },
  chosenName: { backgroundColor: colors.accent },
  cluster: {
    ...centred,
    flex: 1,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.pole,
    backgroundColor: colors.card,
  },
  originBox: { ...centred, flex: 1 },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radius.round, backgroundColor: colors.pole, opacity: 0.18 },
  origin: {
    ...centred,
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.card,
    backgroundColor: colors.pole,
  },
  station: { width: 28, height: 28, borderWidth: 2 },
}));
