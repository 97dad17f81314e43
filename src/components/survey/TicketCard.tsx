import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ticket } from '#domain/api/tickets';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import { describeTicket, storeOf, ticketNumber, whoseCut } from '../../utils/format/ticket';
import { useWords } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Button, Card, Icon, Notice, Text } from '../ui';
import { Perforation } from './Perforation';

interface TicketCardProps {
  /** Waiting or open. */
  ticket: Ticket;
  /** By the server's clock. */
  now: number;
  halfAnswered: boolean;
  warning?: string;
  onOpen(): void;
}

export function TicketCard({ ticket, now, halfAnswered, warning, onOpen }: TicketCardProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const styles = useStyles();
  // The app's idea of the server's clock may lag by a second or two.
  const untilOpen = Math.min(Date.parse(ticket.opensAt) - now, SURVEY_OPENS_AFTER_MS);
  const { place, rest } = ticketNumber(ticket, words);
  const action = halfAnswered ? t('survey.ticket.resume') : t('survey.ticket.start');
  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.names}>
          <View style={styles.whose}>
            <Icon name={ticket.forChild ? 'human-child' : 'account'} size={20} color="inkSoft" />
            <Text variant="strong" style={styles.shrink}>
              {whoseCut(ticket, words)}
            </Text>
          </View>
          <Text color="inkSoft">{storeOf(ticket, words)}</Text>
          <Text variant="caption" color="inkSoft">
            {format.day(ticket.date)}
          </Text>
        </View>
        <View style={styles.number}>
          <Text variant="heading" color="accent">
            {place}
          </Text>
          {!!rest && (
            <Text variant="caption" color="inkSoft">
              {rest}
            </Text>
          )}
        </View>
      </View>
      <Perforation />
      {untilOpen > 0 ? (
        <View
          accessible
          role="timer"
          aria-label={t('survey.ticket.opensInSpoken', { left: format.timeLeft(untilOpen) })}
          style={styles.timer}
        >
          <View style={styles.countdown}>
            <Text variant="label" color="inkSoft">
              {t('survey.ticket.opensIn')}
            </Text>
            <Text variant="hero" style={styles.digits}>
              {format.countdown(untilOpen)}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.elapsed, { width: `${100 * (1 - untilOpen / SURVEY_OPENS_AFTER_MS)}%` }]} />
          </View>
        </View>
      ) : (
        <>
          {!!warning && <Notice tone="warn" message={warning} />}
          <Button
            kind="primary"
            label={action}
            spokenLabel={`${action}, ${describeTicket(ticket, words)}`}
            onPress={onOpen}
          />
          <Text variant="caption" color="inkSoft" center>
            {t('survey.ticket.closesIn', { left: format.timeLeft(Date.parse(ticket.expiresAt) - now) })}
          </Text>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  head: { flexDirection: largeText ? 'column-reverse' : 'row', justifyContent: 'space-between', gap: space.sm },
  names: { flexShrink: 1, gap: 2 },
  whose: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  number: { maxWidth: largeText ? '100%' : '45%', flexShrink: 0, alignItems: largeText ? 'flex-start' : 'flex-end' },
  timer: { gap: space.sm },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.sunken },
  elapsed: { height: 6, backgroundColor: colors.pole },
}));
