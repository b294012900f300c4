import React, {useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {readControls, subscribeToControls, updateControls} from './controls';
import {eraseMirroredMaps} from './mirroredMap';

const DEVICE_CONTROLS = {
  network: {
    label: 'Network',
    options: {wifi: 'Wi-Fi', cellular: 'Cellular', none: 'None'},
  },
  position: {
    label: 'Position',
    options: {
      kotor: 'Kotor',
      tivatAirport: 'Tivat airport',
      budva: 'Budva',
      podgorica: 'Podgorica',
      ostrog: 'Ostrog',
      zabljak: 'Žabljak',
      moscow: 'Abroad (Moscow)',
      noFix: 'No fix',
    },
  },
  permission: {
    label: 'Location permission',
    options: {prompt: 'Not asked yet', granted: 'Granted', denied: 'Denied'},
  },
  freeBytes: {
    label: 'Free storage',
    options: {41e9: '41 GB', 30e6: '30 MB', 1e5: '100 KB'},
  },
};
const SCREEN_SIZES = {
  '390x844': 'Phone, 390 dp',
  '320x568': 'Small phone, 320 dp',
  '820x1180': 'Tablet',
};
const COLOR_SCHEMES = {light: 'Light', dark: 'Dark'};

function Select({label, options, value, onChange}) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

function ClockInput({offsetMs}) {
  function setClock({target: {value}}) {
    updateControls({
      clockOffsetMs: value ? Date.parse(`${value}Z`) - Date.now() : 0,
    });
  }
  return (
    <label>
      Clock, UTC (clear it for the real time)
      <input
        type="datetime-local"
        defaultValue={new Date(Date.now() + offsetMs)
          .toISOString()
          .slice(0, 16)}
        onChange={setClock}
      />
    </label>
  );
}

function ControlPage() {
  const [controls, setControls] = useState(readControls);
  const [screenSize, setScreenSize] = useState('390x844');
  const [colorScheme, setColorScheme] = useState('light');
  const [launchCount, setLaunchCount] = useState(0);
  useEffect(() => subscribeToControls(setControls), []);

  const [width, height] = screenSize.split('x');
  const appUrl = new URL(location.href);
  appUrl.searchParams.set('app', '');

  async function eraseAppData() {
    await eraseMirroredMaps();
    localStorage.clear();
    location.reload();
  }

  return (
    <main className="control-page">
      <iframe
        key={launchCount}
        className="phone"
        title="Putokaz"
        src={appUrl.href}
        width={width}
        height={height}
        style={{colorScheme}}
      />
      <div className="controls">
        <h1>Putokaz preview</h1>
        {Object.entries(DEVICE_CONTROLS).map(([name, control]) => (
          <Select
            key={name}
            {...control}
            value={controls[name]}
            onChange={value => updateControls({[name]: value})}
          />
        ))}
        <ClockInput offsetMs={controls.clockOffsetMs} />
        <Select
          label="Screen"
          options={SCREEN_SIZES}
          value={screenSize}
          onChange={setScreenSize}
        />
        <Select
          label="Appearance"
          options={COLOR_SCHEMES}
          value={colorScheme}
          onChange={setColorScheme}
        />
        <button onClick={() => setLaunchCount(launchCount + 1)}>
          Restart the app
        </button>
        <button onClick={eraseAppData}>Erase the app’s data</button>
      </div>
    </main>
  );
}

export function mountControlPage(rootElement) {
  createRoot(rootElement).render(<ControlPage />);
}
