import {useEffect, useState} from 'react';

const IDLE_STATE = {isBusy: false, error: null};

/** Tracks the async function that a button passes to `runRequest`. */
export function useRequest() {
  const [state, setState] = useState(IDLE_STATE);

  async function runRequest(sendRequest) {
    setState({isBusy: true, error: null});
    try {
      await sendRequest();
      setState(IDLE_STATE);
    } catch (error) {
      setState({isBusy: false, error});
    }
  }

  return {...state, runRequest};
}

/** Returns the `value` or `error` of `loadValue(input)`, and `retryLoading`. */
export function useLoadedValue(loadValue, input) {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    loadValue(input).then(
      value => isCurrent && setResult({value}),
      error => isCurrent && setResult({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, input, loadValue]);

  return {...result, retryLoading: () => setAttemptCount(attemptCount + 1)};
}
