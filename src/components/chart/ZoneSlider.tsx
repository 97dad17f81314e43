import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Zone } from '#domain/chart';
import { strings } from '../../utils/strings';
import { Slider } from '../device/Slider';
import { space } from '../theme';
import { Reading } from './Reading';
import { ScaleEnds } from './ScaleEnds';
import { useLiveAmount, type AmountProps } from './useLiveAmount';

export function ZoneSlider({ zone, ...props }: AmountProps & { zone: Zone }): ReactElement {
  const { value, onChange, onSettle } = useLiveAmount(props);
  return (
    <View>
      <Reading zone={zone} amount={value} variant="heading" />
      <View style={styles.slider}>
        <Slider
          label={strings.charts.measure[zone]}
          value={value}
          spokenValue={strings.charts.spokenAmount(zone, value)}
          onChange={onChange}
          onSettle={onSettle}
        />
      </View>
      <ScaleEnds measure={zone} />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { marginTop: -space.xs, marginBottom: -space.sm } });
