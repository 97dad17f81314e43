import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { prizeIn } from '#domain/draw';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useWords } from '../../utils/strings';
import { space, useTheme } from '../theme';
import { Card, Icon, Text } from '../ui';
import { Confetti } from './Confetti';
import { LANDED_AFTER_MS } from './StampGrid';
import { keyframes, useEntrance } from './useEntrance';
import { Voucher } from './Voucher';

const SUSPENSE_MS = 700;

/** A sealed envelope that opens by itself once the stamp has landed. */
export function ResultReveal({ result, onShown }: { result: DrawResult; onShown(): void }): ReactElement {
  const { t, format, language } = useWords();
  const [open, setOpen] = useState(useTheme().reducedMotion);
  const progress = useEntrance(open);
  const won = result.outcome === 'won';
  const title = t('survey.draw.title', { month: format.month(result.month) });
  const verdict = won ? t('survey.stamps.won') : t('survey.stamps.lost');
  const reportShown = useEffectEvent(onShown);

  useEffect(() => {
    if (open) return reportShown();
    const timer = setTimeout(() => setOpen(true), LANDED_AFTER_MS + SUSPENSE_MS);
    return () => clearTimeout(timer);
  }, [open]);
  useAnnouncement(open ? `${title}. ${verdict} ${prizeIn(result, language)}` : undefined);

  return (
    <Card role="status">
      <Text variant="label" color="inkSoft" center>
        {title}
      </Text>
      <View>
        <Animated.View style={[styles.verdict, { transform: [{ scale: keyframes(progress, [0.4, 1.15, 1]) }] }]}>
          <Icon
            name={!open ? 'email-seal-outline' : won ? 'gift-open' : 'email-open-outline'}
            size={44}
            color={open && won ? 'good' : 'inkSoft'}
          />
          <Text variant={open && !won ? 'heading' : 'title'} color={open && won ? 'good' : 'ink'} style={styles.words}>
            {open ? verdict : t('survey.stamps.opening')}
          </Text>
        </Animated.View>
        {open && won && <Confetti reach={130} />}
      </View>
      {open && won && <Voucher result={result} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
