import type { CurrentDraw, DrawResultList } from '#domain/api/draws';
import type { AnswerInput, AnswerReply, ScanInput, StampList, Ticket, TicketList } from '#domain/api/tickets';
import { api } from '../api/api';
import { NEEDS_ACCOUNT } from '../api/baseQuery';

export type StampSheet = StampList & DrawResultList;

// The account's queries take its uid, so that the next account never sees their cache.
export const visitsApi = api.enhanceEndpoints({ addTagTypes: ['Tickets', 'Stamps'] }).injectEndpoints({
  endpoints: (build) => ({
    currentDraw: build.query<CurrentDraw, void>({ query: () => ({ url: '/draws/current' }) }),

    tickets: build.query<Ticket[], string>({
      query: () => ({ url: '/tickets' }),
      transformResponse: ({ tickets }: TicketList) => tickets,
      providesTags: ['Tickets'],
      keepUnusedDataFor: 0,
      extraOptions: NEEDS_ACCOUNT,
    }),

    stampSheet: build.query<StampSheet, string>({
      async queryFn(_uid, _context, _options, send) {
        const [stamps, draws] = await Promise.all([send({ url: '/stamps' }), send({ url: '/draws' })]);
        const error = stamps.error ?? draws.error;
        return error ? { error } : { data: { ...(stamps.data as StampList), ...(draws.data as DrawResultList) } };
      },
      providesTags: ['Stamps'],
      keepUnusedDataFor: 0,
      extraOptions: NEEDS_ACCOUNT,
    }),

    scanTicket: build.mutation<Ticket, { scan: ScanInput; key: string }>({
      query: ({ scan, key }) => ({ url: '/tickets', method: 'POST', body: scan, headers: { 'Idempotency-Key': key } }),
      invalidatesTags: (ticket) => (ticket ? ['Tickets'] : []),
      extraOptions: NEEDS_ACCOUNT,
    }),

    /** The stamp is null when an earlier try was accepted and its reply was lost. */
    answerSurvey: build.mutation<{ stamp: AnswerReply['stamp'] | null }, { ticketId: string; answer: AnswerInput }>({
      async queryFn({ ticketId, answer }, _context, _options, send) {
        const { data, error } = await send({ url: `/tickets/${ticketId}/answers`, method: 'POST', body: answer });
        if (error?.kind === 'refused' && error.code === 'already_answered') return { data: { stamp: null } };
        return error ? { error } : { data: data as AnswerReply };
      },
      invalidatesTags: (_reply, error) => (!error || error.kind === 'refused' ? ['Tickets', 'Stamps'] : []),
      extraOptions: NEEDS_ACCOUNT,
    }),
  }),
});

export const { useCurrentDrawQuery, useTicketsQuery, useStampSheetQuery, useAnswerSurveyMutation } = visitsApi;
