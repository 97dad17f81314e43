import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { browserTray } from '../../utils/device/notifications/browserTray.web';
import { useWords } from '../../utils/strings';
import { makeStyles, radius, size, space, useTheme } from '../theme';
import { Icon, IconButton, Text, Touchable } from '../ui';
import type { NotificationBannersView } from './NotificationBanners.types';

const PLACE = { order: -1, width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' };

/** The newest notification, at the top of the page. It stays until it is dealt with, so it covers nothing. */
export const NotificationBanners: NotificationBannersView = () => {
  const styles = useStyles();
  const { t } = useWords();
  const { largeText } = useTheme();
  const tray = useSyncExternalStore(browserTray.subscribe, browserTray.snapshot);
  const newest = browserTray.entries(tray).findLast(({ showing }) => showing);
  if (!newest) return null;
  const { id, title, body } = newest;
  return (
    <div role="alert" style={PLACE}>
      <View style={styles.banner}>
        <Touchable onPress={() => browserTray.tap(id)} style={styles.open}>
          <Icon name="bell-ring-outline" color="paper" />
          <View style={styles.words}>
            <Text variant="strong" color="paper">
              {title}
            </Text>
            {/* In large text the whole of it would leave no room for the screen below. */}
            {!largeText && (
              <Text variant="caption" color="paper">
                {body}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton icon="close" color="paper" label={t('survey.dismiss')} onPress={() => browserTray.remove([id])} />
      </View>
    </div>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  banner: { flexDirection: 'row', margin: space.sm, borderRadius: radius.card, backgroundColor: colors.ink },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
}));
