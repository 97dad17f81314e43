import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { FACES } from '#domain/vocabulary';
import { space } from '../../components/theme';
import { Face, IconButton, Sheet, Text } from '../../components/ui';
import { useWords } from '../../utils/strings';

/** Behind a button, since each row words its own face and the rows need the room. */
export function FaceLegend(): ReactElement {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const title = t('map.legend.title');
  return (
    <>
      <IconButton icon="information-outline" label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ScrollView tabIndex={0}>
            <View role="list" style={styles.legend}>
              {FACES.map((face) => (
                <View key={face} role="listitem" style={styles.entry}>
                  <Face face={face} size={32} />
                  <Text style={styles.words}>
                    {face === 'notEnough' ? t('map.legend.grey', { people: MIN_PEOPLE }) : t(`common.face.${face}`)}
                  </Text>
                </View>
              ))}
            </View>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
