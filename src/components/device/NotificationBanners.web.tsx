import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { browserTray } from '../../utils/device/notifications/browserTray.web';
import { strings } from '../../utils/strings';
import { makeStyles, radius, size, space } from '../theme';
import { Icon, IconButton, Text, Touchable } from '../ui';
import type { NotificationBannersView } from './NotificationBanners.types';

/** The newest notification, over the top of the page as a phone shows it. The others wait behind it. */
export const NotificationBanners: NotificationBannersView = () => {
  const styles = useStyles();
  const tray = useSyncExternalStore(browserTray.subscribe, browserTray.snapshot);
  const newest = browserTray.entries(tray).findLast(({ showing }) => showing);
  if (!newest) return null;
  const { id, title, body } = newest;
  return (
    <View role="alert" style={styles.place}>
      <View style={styles.banner}>
        <Touchable onPress={() => browserTray.tap(id)} style={styles.open}>
          <Icon name="bell-ring-outline" color="paper" />
          <View style={styles.words}>
            <Text variant="strong" color="paper">
              {title}
            </Text>
            <Text variant="caption" color="paper">
              {body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          color="paper"
          label={strings.survey.dismiss}
          onPress={() => browserTray.remove([id])}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  place: { position: 'absolute', top: 0, width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' },
  banner: { flexDirection: 'row', margin: space.sm, borderRadius: radius.card, backgroundColor: colors.ink },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
}));
