import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountBar } from '../../../components/chart/AmountBar';
import { makeStyles, space } from '../../../components/theme';
import { Text } from '../../../components/ui';
import type { ChartContent } from '../../../utils/chart/chart';
import { FINISHES, ZONES, type Finish, type FinishChoice, type Zone } from '../../../utils/chart/specifics';
import { amountWords, finishWords, spokenAmount } from '../../../utils/chart/wording';
import type { Words } from '../../../utils/strings';
import { ForCustomer, ForStylist } from './InBoth';
import type { Density, Readers } from './layout';

interface Shown {
  readers: Readers;
  density: Density;
}

function ZoneLine({ zone, chart, readers, density }: Shown & { zone: Zone; chart: ChartContent }): ReactElement {
  const styles = useStyles();
  const [amount, cut] = [chart[zone], chart[`${zone}Cut`]];
  const name = ({ t }: Words): string => t(`charts.measure.${zone}`);
  const asked = (words: Words): string => amountWords(words, zone, amount, cut);
  const { own } = readers;
  const spoken = own.t('charts.line', { name: name(own), words: spokenAmount(own, zone, amount, cut) });
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.ruled, { paddingBottom: density.gap }]}>
      <View style={[styles.line, styles.apart]}>
        <ForStylist readers={readers} variant={density.name} say={name} />
        <ForStylist
          readers={readers}
          variant={density.instruction}
          color={cut === 'keep' ? 'pole' : 'ink'}
          say={asked}
        />
      </View>
      <View style={[styles.line, styles.apart]}>
        <View style={[styles.bar, own === readers.stylist && styles.wideBar]}>
          <AmountBar amount={cut === 'keep' ? 0 : amount} isFaint={cut !== null} />
          {/* Small, with its scale, and never beside a length: a bare 80 could be taken for millimetres. */}
          <Text variant="caption" color="inkSoft" style={styles.amount}>
            {cut ? ' ' : own.t('charts.show.outOf', { amount })}
          </Text>
        </View>
        <ForCustomer
          readers={readers}
          say={(words) => words.t('charts.line', { name: name(words), words: asked(words) })}
        />
      </View>
    </View>
  );
}

function FinishLine({
  finish,
  choice,
  readers,
  density,
}: Shown & { finish: Finish; choice: FinishChoice }): ReactElement {
  const styles = useStyles();
  const name = ({ t }: Words): string => t(`charts.finish.${finish}`);
  const asked = (words: Words): string => finishWords(words, finish, choice);
  const whole = (words: Words): string => words.t('charts.line', { name: name(words), words: asked(words) });
  return (
    <View accessible role="img" aria-label={whole(readers.own)} style={styles.finish}>
      <View style={styles.line}>
        <ForStylist readers={readers} variant="label" color="inkSoft" say={name} />
        <ForStylist readers={readers} variant={density.finish} say={asked} />
      </View>
      <ForCustomer readers={readers} say={whole} />
    </View>
  );
}

/** The four zones, then whatever was chosen of the finish. A screen reader hears them in the customer's language. */
export function Instructions({ chart, ...shown }: Shown & { chart: ChartContent }): ReactElement {
  const styles = useStyles();
  const { gap } = shown.density;
  return (
    <View style={{ gap }}>
      {ZONES.map((zone) => (
        <ZoneLine key={zone} zone={zone} chart={chart} {...shown} />
      ))}
      <View style={[styles.finishes, { rowGap: gap }]}>
        {FINISHES.map((finish) => {
          const choice = chart[finish];
          return choice && <FinishLine key={finish} finish={finish} choice={choice} {...shown} />;
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.line },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  apart: { justifyContent: 'space-between' },
  bar: {
    width: largeText ? '100%' : '46%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  wideBar: { width: '100%' },
  amount: { minWidth: largeText ? 100 : 50, textAlign: 'right' },
  finishes: { flexDirection: 'row', flexWrap: 'wrap' },
  finish: { width: largeText ? '100%' : '50%' },
}));
