import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ticket } from '#domain/api/tickets';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import { describeTicket, ticketNumber, whoseCut } from '../../utils/format/ticket';
import { formatCountdown, formatTimeLeft } from '../../utils/format/visitTimes';
import { strings } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Button, Card, Icon, Text } from '../ui';
import { Perforation } from './Perforation';

const words = strings.survey.ticket;

interface TicketCardProps {
  /** Waiting or open. */
  ticket: Ticket;
  /** By the server's clock. */
  now: number;
  halfAnswered: boolean;
  onOpen(): void;
}

export function TicketCard({ ticket, now, halfAnswered, onOpen }: TicketCardProps): ReactElement {
  const styles = useStyles();
  // The app's idea of the server's clock may lag by a second or two.
  const untilOpen = Math.min(Date.parse(ticket.opensAt) - now, SURVEY_OPENS_AFTER_MS);
  const action = halfAnswered ? words.resume : words.start;
  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.names}>
          <View style={styles.whose}>
            <Icon name={ticket.forChild ? 'human-child' : 'account'} size={20} color="inkSoft" />
            <Text variant="strong" style={styles.shrink}>
              {whoseCut(ticket)}
            </Text>
          </View>
          <Text color="inkSoft">{ticket.storeName}</Text>
        </View>
        <Text variant="heading" color="accent" style={styles.number}>
          {ticketNumber(ticket)}
        </Text>
      </View>
      <Perforation />
      {untilOpen > 0 ? (
        <View accessible role="timer" aria-label={`${words.opensIn} ${formatTimeLeft(untilOpen)}`} style={styles.timer}>
          <View style={styles.countdown}>
            <Text variant="label" color="inkSoft">
              {words.opensIn}
            </Text>
            <Text variant="hero" style={styles.digits}>
              {formatCountdown(untilOpen)}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.elapsed, { width: `${100 * (1 - untilOpen / SURVEY_OPENS_AFTER_MS)}%` }]} />
          </View>
        </View>
      ) : (
        <>
          <Button kind="primary" label={action} spokenLabel={`${action}, ${describeTicket(ticket)}`} onPress={onOpen} />
          <Text variant="caption" color="inkSoft" center>
            {words.closesIn(formatTimeLeft(Date.parse(ticket.expiresAt) - now))}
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
  number: { maxWidth: largeText ? '100%' : '45%', flexShrink: 0 },
  timer: { gap: space.sm },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  digits: { fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.sunken },
  elapsed: { height: 6, backgroundColor: colors.pole },
}));
