import {useState} from 'react';

/** Like `useMemo`, but `accumulate` receives its previous result. It must come from `useCallback`. */
export function useAccumulatedValue<Value>(
  accumulate: (previous: Value | null) => Value,
): Value {
  const [state, setState] = useState(() => ({
    accumulate,
    value: accumulate(null),
  }));
  if (state.accumulate === accumulate) return state.value;
  const value = accumulate(state.value);
  setState({accumulate, value});
  return value;
}
