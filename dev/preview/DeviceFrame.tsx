import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { App } from '../../src/App';
import { resolveGlyph } from '../../src/domain/icons/symbols';
import { formatClockTime } from '../../src/domain/widgets/liveTiles';
import { DEVICE_MODELS } from '../fakes/deviceState';
import { getDeviceTimestamp, getUtcOffsetMinutes } from '../fakes/fakeClock';
import type { FakeDevice } from '../fakes/fakeDevice';
import { observeFontScale } from './fontScale';
import type { AppProcess } from './useAppProcess';

const KEYBOARD_HEIGHT_RATIO = 0.4;

function StatusBar({ device, height }: { device: FakeDevice; height: number }) {
  const { timeZone, is24HourFormat, isAirplaneMode } = useStore(device);
  const timestamp = getDeviceTimestamp(device);
  const symbols = [isAirplaneMode ? 'airplane' : 'wifi', 'battery'];
  return (
    <div aria-hidden className="status-bar" style={{ height }}>
      {formatClockTime(
        { timestamp, is24HourFormat },
        getUtcOffsetMinutes(timeZone, timestamp) ?? 0,
      )}
      <span>
        {String.fromCodePoint(
          ...symbols.map(symbol => resolveGlyph(symbol, '').codePoint),
        )}
      </span>
    </div>
  );
}

interface DeviceFrameProps {
  device: FakeDevice;
  appProcess: AppProcess;
  isFullPage: boolean;
}

/** The running app inside a device's outline, with its safe area and a stand-in for its keyboard. */
export function DeviceFrame({
  device,
  appProcess,
  isFullPage,
}: DeviceFrameProps) {
  const [model, appearance, fontScale, showsKeyboard] = useStore(
    device,
    useShallow(
      state =>
        [
          state.model,
          state.appearance,
          state.fontScale,
          state.showsKeyboard,
        ] as const,
    ),
  );
  const appRef = useRef<HTMLDivElement>(null);
  const [isTyping, setTyping] = useState(false);
  const { width, height } = DEVICE_MODELS[model];
  const [top, bottomInset] = isFullPage ? [0, 0] : DEVICE_MODELS[model].insets;
  const isKeyboardOpen = showsKeyboard && isTyping;
  const bottom = isKeyboardOpen ? 0 : bottomInset;
  const insets = useMemo(
    () => ({ top, bottom, left: 0, right: 0 }),
    [top, bottom],
  );
  const windowSize = useWindowDimensions();
  const frameSize = isFullPage ? windowSize : DEVICE_MODELS[model];
  const frame = useMemo(
    () => ({ x: 0, y: 0, width: frameSize.width, height: frameSize.height }),
    [frameSize],
  );
  const { run } = appProcess;
  const app = useMemo(
    () => run && <App key={run.id} services={run.services} />,
    [run],
  );

  useEffect(() => observeFontScale(appRef.current!, fontScale), [fontScale]);

  // Polled, because a field that is unmounted while focused sends no blur event.
  useEffect(() => {
    const timer = setInterval(
      () =>
        setTyping(
          document.activeElement?.matches('.app input:not([type=date])') ??
            false,
        ),
      200,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section
      aria-label="App"
      className="device"
      data-model={model}
      data-appearance={appearance}
      style={isFullPage ? undefined : { width, height }}
    >
      <div ref={appRef} className="app">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{app}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        {!run && (
          <div className="app-closed">
            <p>Pegboard is closed.</p>
            <button className="control" onClick={() => appProcess.startApp()}>
              Open Pegboard
            </button>
          </div>
        )}
      </div>
      {isKeyboardOpen && (
        <div
          className="keyboard"
          style={{ height: height * KEYBOARD_HEIGHT_RATIO }}
        >
          Keyboard
        </div>
      )}
      {top > 0 && <StatusBar device={device} height={top} />}
      {bottom > 0 && <div className="home-bar" />}
    </section>
  );
}
