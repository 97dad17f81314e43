import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../components/theme';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useWords } from '../../../utils/strings';

const OWNERS = [
  { isChild: false, word: 'survey.scan.forMe', icon: 'account' },
  { isChild: true, word: 'survey.scan.forChild', icon: 'human-child' },
] as const;

interface OwnerChoiceProps {
  forChild: boolean;
  disabled: boolean;
  onChange(forChild: boolean): void;
}

export function OwnerChoice({ forChild, disabled, onChange }: OwnerChoiceProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <>
      <Text variant="heading" role="heading">
        {t('survey.scan.whose')}
      </Text>
      <View role="radiogroup" aria-label={t('survey.scan.whose')} style={styles.owners}>
        {OWNERS.map(({ isChild, word, icon }) => {
          const chosen = isChild === forChild;
          return (
            <Touchable
              key={word}
              role="radio"
              aria-label={t(word)}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(isChild)}
              style={[styles.owner, chosen && styles.chosen]}
            >
              <Icon name={icon} size={32} color={chosen ? 'accent' : 'inkSoft'} />
              <Text variant="strong">{t(word)}</Text>
              <View style={styles.tick}>{chosen && <Icon name="check-circle" size={18} color="accent" />}</View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  owners: { flexDirection: largeText ? 'column' : 'row', gap: space.sm },
  owner: {
    ...(largeText ? { flexDirection: 'row', gap: space.sm } : { flex: 1 }),
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
}));
