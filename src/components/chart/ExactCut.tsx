import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Cut, Zone } from '../../utils/chart/specifics';
import { cutWords } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { makeStyles, space } from '../theme';
import { Button } from '../ui';
import { AmountBar } from './AmountBar';
import { Reading } from './Reading';

interface ExactCutProps {
  zone: Zone;
  /** The slider's, which waits. */
  amount: number;
  cut: Cut;
  onClear(): void;
}

/** Takes a slider's place, and its height, while an exact cut stands for the zone. */
export function ExactCut({ zone, amount, cut, onClear }: ExactCutProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const asked = t('charts.line', { name: t(`charts.measure.${zone}`), words: cutWords(words, zone, cut) });
  return (
    <View>
      <Reading zone={zone} amount={amount} cut={cut} />
      <View style={styles.row}>
        <View style={styles.bar}>
          <AmountBar amount={amount} cut={cut} />
        </View>
        <Button
          kind="quiet"
          label={t('charts.editor.useSlider')}
          spokenLabel={t('charts.editor.useSliderInstead', { asked })}
          onPress={onClear}
          style={styles.clear}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  row: { minHeight: 50, flexDirection: largeText ? 'column' : 'row', columnGap: space.sm },
  bar: { flexGrow: 1, minHeight: space.xl, flexDirection: 'row', alignItems: 'center' },
  clear: { alignSelf: largeText ? 'flex-end' : 'center', marginRight: -space.sm },
}));
