import type { CurrentDraw, DrawResultList } from '#domain/api/draws';
import { refusalOf } from '#domain/api/failure';
import type { AnswerInput, AnswerReply, ScanInput, StampList, Ticket, TicketList, TurnList } from '#domain/api/tickets';
import { api } from '../api/api';
import { NEEDS_ACCOUNT } from '../api/baseQuery';

export type StampSheet = StampList & DrawResultList;

// The account's queries take its uid, so that the next account never sees their cache.
export const visitsApi = api.enhanceEndpoints({ addTagTypes: ['Tickets', 'Stamps', 'Month'] }).injectEndpoints({
  endpoints: (build) => ({
    currentDraw: build.query<CurrentDraw, void>({ query: () => ({ url: '/draws/current' }), providesTags: ['Month'] }),

    tickets: build.query<Ticket[], string>({
      query: () => ({ url: '/tickets' }),
      transformResponse: ({ tickets }: TicketList) => tickets,
      providesTags: ['Tickets'],
      keepUnusedDataFor: 0,
      extraOptions: NEEDS_ACCOUNT,
    }),

    turns: build.query<TurnList, string>({
      query: () => ({ url: '/turns' }),
      keepUnusedDataFor: 0,
      extraOptions: NEEDS_ACCOUNT,
    }),

    stampSheet: build.query<StampSheet, string>({
      async queryFn(_uid, _context, _options, send) {
        const [stamps, draws] = await Promise.all([send({ url: '/stamps' }), send({ url: '/draws' })]);
        const error = stamps.error ?? draws.error;
        return error ? { error } : { data: { ...(stamps.data as StampList), ...(draws.data as DrawResultList) } };
      },
      providesTags: ['Stamps', 'Month'],
      keepUnusedDataFor: 0,
      extraOptions: NEEDS_ACCOUNT,
    }),

    scanTicket: build.mutation<Ticket, { scan: ScanInput; key: string }>({
      query: ({ scan, key }) => ({ url: '/tickets', method: 'POST', body: scan, headers: { 'Idempotency-Key': key } }),
      invalidatesTags: (ticket, error) => (ticket || refusalOf(error, 'key_reused') ? ['Tickets'] : []),
      extraOptions: NEEDS_ACCOUNT,
    }),

    /** An earlier try that was accepted counts as success. `sameAnswers` is false if it carried other answers. */
    answerSurvey: build.mutation<AnswerReply & { sameAnswers: boolean }, { ticketId: string; answer: AnswerInput }>({
      async queryFn({ ticketId, answer }, _context, _options, send) {
        const { data, error } = await send({ url: `/tickets/${ticketId}/answers`, method: 'POST', body: answer });
        const first = refusalOf(error, 'already_answered')?.values;
        if (first)
          return { data: { stamp: { id: first.stampId, month: first.month }, sameAnswers: first.sameAnswers } };
        return error ? { error } : { data: { ...(data as AnswerReply), sameAnswers: true } };
      },
      invalidatesTags: (_reply, error) => (!error || error.kind === 'refused' ? ['Tickets', 'Stamps'] : []),
      extraOptions: NEEDS_ACCOUNT,
    }),
  }),
});

export const { useCurrentDrawQuery, useTicketsQuery, useStampSheetQuery } = visitsApi;
