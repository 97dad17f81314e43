import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import {
  describeTicket,
  storeOf,
  ticketNumber,
  whoseCut,
  type KnownTurn,
  type ShownTicket,
} from '../../utils/format/ticket';
import { useWords } from '../../utils/strings';
import { makeStyles, space, useTheme } from '../theme';
import { Button, Card, Icon, Notice, Text } from '../ui';
import { Perforation } from './Perforation';
import { SurveyCountdown } from './SurveyCountdown';
import { TurnReading } from './TurnReading';

interface TicketCardProps {
  /** Waiting or open. */
  ticket: ShownTicket;
  turn: KnownTurn | undefined;
  /** By the server's clock. */
  now: number;
  halfAnswered: boolean;
  warning?: string;
  onOpen(): void;
  /** Left out while there is no chart to show. */
  onShowChart?(): void;
}

export function TicketCard(props: TicketCardProps): ReactElement {
  const { ticket, turn, now, halfAnswered, warning, onOpen, onShowChart } = props;
  const words = useWords();
  const { t, format } = words;
  const styles = useStyles();
  const { largeText } = useTheme();
  const reading = turn && <TurnReading turn={turn} />;
  // The app's idea of the server's clock may lag by a second or two.
  const untilOpen = Math.min(Date.parse(ticket.opensAt) - now, SURVEY_OPENS_AFTER_MS);
  const { place, rest } = ticketNumber(ticket, words);
  const isBeforeCut = turn ? turn.state !== 'done' : untilOpen > 0;
  const action = halfAnswered ? t('survey.ticket.resume') : t('survey.ticket.start');
  return (
    <Card>
      {/* In large text the names alone fill a small screen. */}
      {largeText && reading}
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
          <Text variant="title" color="accent">
            {place}
          </Text>
          {!!rest && (
            <Text variant="caption" color="inkSoft">
              {rest}
            </Text>
          )}
        </View>
      </View>
      {!largeText && reading}
      {isBeforeCut && onShowChart && (
        <Button icon="arrow-expand" label={t('charts.editor.show')} onPress={onShowChart} />
      )}
      <Perforation />
      {untilOpen > 0 ? (
        <>
          <SurveyCountdown leftMs={untilOpen} />
          {!ticket.date.startsWith(ticket.stampMonth) && (
            <Notice
              icon="calendar-star"
              message={t('survey.ticket.nextMonth', { month: format.month(ticket.stampMonth) })}
            />
          )}
        </>
      ) : (
        <>
          {!!warning && <Notice tone="warn" message={warning} />}
          <Button
            kind={isBeforeCut ? 'secondary' : 'primary'}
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

const useStyles = makeStyles(({ largeText }) => ({
  head: { flexDirection: largeText ? 'column-reverse' : 'row', justifyContent: 'space-between', gap: space.sm },
  names: { flexShrink: 1, gap: 2 },
  whose: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  number: { maxWidth: largeText ? '100%' : '45%', flexShrink: 0, alignItems: largeText ? 'flex-start' : 'flex-end' },
}));
