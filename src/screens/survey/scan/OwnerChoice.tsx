import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../components/theme';
import { Icon, Text, Touchable } from '../../../components/ui';
import type { Child } from '../../../store/visits/childrenSlice';
import { useWords } from '../../../utils/strings';

/** Whose ticket it is, as far as that has been said. */
export interface Owner {
  forChild: boolean;
  nickname: string;
  ageBand: Child['ageBand'] | null;
}

interface OwnerChoiceProps {
  forChild: boolean;
  known: Child[];
  /** The known child whose nickname stands in the form. */
  child: Child | undefined;
  disabled: boolean;
  onChange(owner: Partial<Owner>): void;
}

export function OwnerChoice({ forChild, known, child, disabled, onChange }: OwnerChoiceProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const choices = [
    { label: t('survey.scan.forMe'), chosen: !forChild, owner: { forChild: false } },
    ...known.map((each) => ({
      label: each.nickname,
      chosen: forChild && each === child,
      owner: { forChild: true, ...each },
    })),
    {
      label: t(known.length > 0 ? 'survey.scan.forAnotherChild' : 'survey.scan.forChild'),
      chosen: forChild && !child,
      owner: { forChild: true, ...(child && { nickname: '', ageBand: null }) },
    },
  ];
  return (
    <>
      <Text variant="heading" role="heading">
        {t('survey.scan.whose')}
      </Text>
      <View role="radiogroup" aria-label={t('survey.scan.whose')} style={styles.owners}>
        {choices.map(({ label, chosen, owner }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(owner)}
            style={[styles.owner, chosen && styles.chosen]}
          >
            <Icon name={owner.forChild ? 'human-child' : 'account'} size={32} color={chosen ? 'accent' : 'inkSoft'} />
            <Text variant="strong" center style={styles.label}>
              {label}
            </Text>
            <View style={styles.tick}>{chosen && <Icon name="check-circle" size={18} color="accent" />}</View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  owners: { ...(!largeText && { flexDirection: 'row', flexWrap: 'wrap' }), gap: space.sm },
  owner: {
    ...(largeText ? { flexDirection: 'row', gap: space.sm } : { flexGrow: 1, flexBasis: '40%' }),
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flexShrink: 1, maxWidth: '100%' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
}));
