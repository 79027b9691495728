import {useAppSelector} from '../services/store/useAppSelector';
import type {SessionKind, SessionStatus} from './sessionSlice';

export function useSessionStatus(kind: SessionKind): SessionStatus {
  return useAppSelector(state => state.session[kind]);
}
