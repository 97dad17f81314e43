import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '#domain/api/stations';
import { space } from '../../components/theme';
import { Field, Icon, IconButton, Text, Touchable } from '../../components/ui';
import { useFieldStyles } from '../../components/ui/Field';
import { useWords } from '../../utils/strings';
import { StationSearch } from './StationSearch';

interface StationFieldProps {
  value: Station | null;
  onChange(station: Station | null): void;
}

export function StationField({ value, onChange }: StationFieldProps): ReactElement {
  const { t } = useWords();
  const fieldStyles = useFieldStyles();
  const [searching, setSearching] = useState(false);
  const [query, setQuery] = useState('');
  const shown = value?.name ?? t('me.station.find');
  return (
    <Field label={t('me.station.label')}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${t('me.station.label')}, ${shown}`}
          onPress={() => setSearching(true)}
          style={[fieldStyles.box, styles.row, styles.fill]}
        >
          <Icon name={value ? 'train' : 'magnify'} color="inkSoft" />
          <Text color={value ? 'ink' : 'inkSoft'} numberOfLines={2} style={styles.fill}>
            {shown}
          </Text>
        </Touchable>
        {value && <IconButton icon="close" label={t('me.station.remove')} onPress={() => onChange(null)} />}
      </View>
      {searching && (
        <StationSearch
          query={query}
          onQuery={setQuery}
          onClose={() => setSearching(false)}
          onChoose={(station) => {
            setSearching(false);
            onChange(station);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
