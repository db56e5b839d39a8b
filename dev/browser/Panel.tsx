import {useEffect, useState, useSyncExternalStore} from 'react';

import {formatTime} from 'domain/time';
import type {RunningNotice} from 'services/notifier';

import {BILLING_MODES, type LocalBilling} from '../localBilling';
import {startOver} from './startOver';
import {noticeTapListeners, tray} from './systemTray';

function Notification({title, lanes, sinceWallMs}: RunningNotice) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <button
      data-testid="notification"
      onClick={() => noticeTapListeners.forEach(listener => listener())}>
      {title} · {lanes} · {formatTime(nowMs - sinceWallMs).slice(0, -3)}
    </button>
  );
}

export default function Panel({billing}: {billing: LocalBilling}) {
  const {notice, awake, cue} = useSyncExternalStore(
    tray.subscribe,
    tray.getState,
  );
  const [mode, setMode] = useState<string>('work');
  useEffect(() => {
    billing.account().then(account => setMode(account.mode));
  }, [billing]);

  return (
    <>
      <h2>Notification</h2>
      {notice ? <Notification {...notice} /> : <output>None</output>}
      <h2>Phone</h2>
      <output>
        Screen: {awake ? 'kept awake' : 'may sleep'}
        <br />
        Last vibration: {cue ?? 'none'}
      </output>
      <h2>The store will</h2>
      <select
        aria-label="Billing mode"
        value={mode}
        onChange={({target}) => {
          setMode(target.value);
          billing.configure({mode: BILLING_MODES[target.selectedIndex]});
        }}>
        {BILLING_MODES.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
      <h2>Data</h2>
      <button onClick={() => startOver('/?demo=1')}>Load demo data</button>
      <button onClick={() => startOver('/')}>Back to first launch</button>
    </>
  );
}
