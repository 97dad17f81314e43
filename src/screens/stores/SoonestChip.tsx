import type { ReactElement } from 'react';
import { makeStyles, radius, size, space } from '../../components/theme';
import { Icon, Text, Touchable } from '../../components/ui';
import { useWords } from '../../utils/strings';

export function SoonestChip({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const color = isOn ? 'card' : 'ink';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={t('map.soonest.spoken')}
      onPress={() => onChange(!isOn)}
      style={[styles.chip, isOn && styles.on]}
    >
      <Icon name={isOn ? 'check' : 'walk'} size={18} color={color} />
      <Text variant="label" color={color}>
        {t('map.soonest.label')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    alignSelf: 'flex-start',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
