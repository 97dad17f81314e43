import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINKED_PAGES, pageUrl } from '../../utils/services/publicPages';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Icon, Text, Touchable } from '../ui';
import { useOpenLink } from './useOpenLink';

/** The chain's privacy policy, terms and help, which open in the browser. */
export function PageLinks(): ReactElement {
  const { t, language } = useWords();
  const open = useOpenLink();
  return (
    <View style={styles.links}>
      {LINKED_PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => open(pageUrl(page, language))} style={styles.link}>
          <Text variant="label" color="pole" style={styles.name}>
            {t(`me.pages.${page}`)}
          </Text>
          <Icon name="open-in-new" size={14} color="pole" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
