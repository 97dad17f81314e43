import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../../components/theme';
import { Card, Icon, Select, Text, Touchable } from '../../../components/ui';
import { selectDraftContent } from '../../../store/charts/draftSlice';
import { useAppSelector } from '../../../store/hooks';
import {
  countSelected,
  CUTS,
  FINISH_CHOICES,
  FINISHES,
  isClipperCut,
  ZONES,
  type Finish,
  type Zone,
} from '../../../utils/chart/specifics';
import { cutWords, finishWords } from '../../../utils/chart/wording';
import { useWords } from '../../../utils/strings';
import { useDraftField } from './useDraftField';

function CutSelect({ zone }: { zone: Zone }): ReactElement {
  const words = useWords();
  const [cut, setCut] = useDraftField(`${zone}Cut`);
  const refusesClippers = useDraftField('requests')[0].includes('noClippers');
  const cuts = CUTS.filter((value) => !(refusesClippers && isClipperCut(value)));
  const options = cuts.map((value) => ({ value, label: cutWords(words, zone, value) }));
  return (
    <Select
      label={words.t(`charts.measure.${zone}`)}
      options={[{ value: null, label: words.t('charts.editor.asSlider') }, ...options]}
      searchable={false}
      value={cut}
      onChange={setCut}
      style={useStyles().select}
    />
  );
}

function FinishSelect({ finish }: { finish: Finish }): ReactElement {
  const words = useWords();
  const [choice, setChoice] = useDraftField(finish);
  const options = FINISH_CHOICES[finish].map((value) => ({ value, label: finishWords(words, finish, value) }));
  return (
    <Select
      label={words.t(`charts.finish.${finish}`)}
      options={[{ value: null, label: words.t('charts.editor.noPreference') }, ...options]}
      value={choice}
      onChange={setChoice}
      style={useStyles().select}
    />
  );
}

/** Folded away, unless the chart opens with something chosen here. The diagram is repeated, to be in sight of the boxes. */
export function SpecificsSection({ diagram }: { diagram: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const count = useAppSelector((state) => countSelected(selectDraftContent(state)));
  const [isOpen, setOpen] = useState(count > 0);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading">{t('charts.editor.specifics')} </Text>
          <Text variant="caption" color="inkSoft">
            {count > 0 ? t('charts.editor.specificsChosen', { count }) : t('charts.editor.specificsHint')}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="inkSoft" />
      </Touchable>
      {isOpen && (
        <>
          <View style={styles.selects}>
            {ZONES.map((zone) => (
              <CutSelect key={zone} zone={zone} />
            ))}
          </View>
          {diagram}
          <View style={styles.selects}>
            {FINISHES.map((finish) => (
              <FinishSelect key={finish} finish={finish} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  card: { paddingVertical: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
  selects: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.xs },
  select: { flexGrow: 1, flexBasis: largeText ? '100%' : 150 },
}));
