import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { makeStyles, radius, space, useTheme } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  good: 'check-circle-outline',
  warn: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface Action {
  label: string;
  onPress(): void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A line about what happened or what is wrong, in place. Errors are read out as they appear. */
export function Notice({ message, tone = 'neutral', icon = ICONS[tone], action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { ground, text } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useTheme().colors[ground] }]}
    >
      <View style={styles.line}>
        <Icon name={icon} size={20} color={text} />
        <Text variant="label" color={text} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button kind="quiet" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  notice: { flexDirection: largeText ? 'column' : 'row', paddingHorizontal: space.md, borderRadius: radius.control },
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
  message: { flex: 1 },
  action: { alignSelf: largeText ? 'flex-end' : 'center', minHeight: 44 },
}));
