import { useEffect, useState } from 'react';
import { QUESTIONS } from '#domain/vocabulary';
import { MOTION_MS } from '../../../components/survey/useEntrance';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSurveyDraft, surveyEdited, type SurveyDraft } from '../../../store/visits/draftsSlice';

// The face finishes its move, and a double tap cannot answer a question that has not been read.
const PAUSE_AFTER_TAP_MS = MOTION_MS + 120;

export interface GameState extends SurveyDraft {
  accepted: boolean;
  /** A question's index, or their count for the last page. */
  step: number;
  /** A face has just been tapped, and the next page is about to come. */
  reacting: boolean;
  goTo(step: number): void;
  pick(score: number): void;
  setComment(comment: string): void;
}

export function useGame(ticketId: string): GameState {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => selectSurveyDraft(state, ticketId));
  // The draft goes as soon as it is accepted, while the screen is still sliding away.
  const [draft, setDraft] = useState(stored);
  const accepted = stored.scores.length < draft.scores.length;
  if (!accepted && stored !== draft) setDraft(stored);
  const [step, setStep] = useState(draft.scores.length);
  const [tap, setTap] = useState<{ next: number } | null>(null);

  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => {
      setTap(null);
      setStep(tap.next);
    }, PAUSE_AFTER_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return {
    ...draft,
    accepted,
    step,
    reacting: tap !== null,
    goTo(next) {
      setTap(null);
      setStep(next);
    },
    pick(score) {
      const scores = Object.assign([...draft.scores], { [step]: score });
      dispatch(surveyEdited({ ticketId, scores }));
      // After a correction, play carries on from where it had got to.
      setTap({ next: Math.min(scores.length, QUESTIONS.length) });
    },
    setComment: (comment) => void dispatch(surveyEdited({ ticketId, comment })),
  };
}
