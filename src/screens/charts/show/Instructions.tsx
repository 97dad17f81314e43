import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { AmountBar } from '../../../components/chart/AmountBar';
import { makeStyles, radius, space } from '../../../components/theme';
import type { TextProps } from '../../../components/ui/Text';
import { MEASURES, type ChartContent, type Measure } from '../../../utils/chart/chart';
import { WISHES } from '../../../utils/chart/requests';
import { FINISHES, type Finish, type FinishChoice } from '../../../utils/chart/specifics';
import { amountWords, finishWords, spokenAmount } from '../../../utils/chart/wording';
import type { Words } from '../../../utils/strings';
import { useShowing } from './layout';
import { ForCustomer, ForStylist, InEach, Lettering } from './Lettering';

interface Instruction {
  name(words: Words): string;
  asked(words: Words): string;
}

const asLine = (words: Words, { name, asked }: Instruction): string =>
  words.t('charts.line', { name: name(words), words: asked(words) });

function NameAndWords({
  name,
  asked,
  color,
  style,
}: Instruction & Pick<TextProps, 'color'> & Pick<ViewProps, 'style'>): ReactElement {
  const { sizes } = useShowing();
  return (
    <ForStylist>
      {(words) => (
        <View style={style}>
          <Lettering language={words.language} size={sizes.name} color="inkSoft">
            {name(words)}
          </Lettering>
          <Lettering language={words.language} size={sizes.instruction} color={color}>
            {asked(words)}
          </Lettering>
        </View>
      )}
    </ForStylist>
  );
}

function MeasureRow({ measure, chart }: { measure: Measure; chart: ChartContent }): ReactElement {
  const styles = useStyles();
  const { own, sizes } = useShowing();
  const [amount, cut] = [chart[measure], measure === 'dial' ? null : chart[`${measure}Cut`]];
  const name = ({ t }: Words): string => t(`charts.measure.${measure}`);
  const asked = (words: Words): string => amountWords(words, measure, amount, cut);
  const spoken = asLine(own, { name, asked: (words) => spokenAmount(words, measure, amount, cut) });
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.ruled, { paddingBottom: sizes.gap + 1 }]}>
      <NameAndWords name={name} asked={asked} color={cut ? 'pole' : 'ink'} style={styles.line} />
      <View style={styles.under}>
        {measure !== 'dial' && <AmountBar amount={amount} cut={cut} />}
        <ForCustomer style={[styles.aside, measure !== 'dial' && styles.besideBar]}>
          {asLine(own, { name, asked })}
        </ForCustomer>
      </View>
    </View>
  );
}

function FinishTile({ finish, choice }: { finish: Finish; choice: FinishChoice }): ReactElement {
  const { own } = useShowing();
  const instruction: Instruction = {
    name: ({ t }) => t(`charts.finish.${finish}`),
    asked: (words) => finishWords(words, finish, choice),
  };
  return (
    <View accessible role="img" aria-label={asLine(own, instruction)} style={useStyles().tile}>
      <NameAndWords {...instruction} />
      <ForCustomer>{asLine(own, instruction)}</ForCustomer>
    </View>
  );
}

/** The overall request and the four zones. A screen reader hears the customer's language. */
export function Amounts({ chart }: { chart: ChartContent }): ReactElement {
  return (
    <View style={{ gap: useShowing().sizes.gap }}>
      {MEASURES.map((measure) => (
        <MeasureRow key={measure} measure={measure} chart={chart} />
      ))}
    </View>
  );
}

/** Whatever finishes and wishes were chosen. */
export function Choices({ chart }: { chart: ChartContent }): ReactElement {
  const styles = useStyles();
  const { own, sizes } = useShowing();
  return (
    <View style={[styles.tiles, { gap: sizes.gap + 1 }]}>
      {FINISHES.map((finish) => {
        const choice = chart[finish];
        return choice && <FinishTile key={finish} finish={finish} choice={choice} />;
      })}
      {WISHES.filter((wish) => chart.requests.includes(wish)).map((wish) => (
        <View key={wish} accessible role="img" aria-label={own.t(`charts.requests.${wish}`)} style={styles.tile}>
          <InEach size={sizes.instruction} say={({ t }) => t(`charts.requests.${wish}`)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.line },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  under: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  aside: { textAlign: 'right' },
  // One width for all, so that the four bars share a scale.
  besideBar: { width: '64%' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
