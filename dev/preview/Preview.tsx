import { useWindowDimensions } from 'react-native';
import type { FakeDevice } from '../fakes/fakeDevice';
import { Controls } from './controls/Controls';
import { DeviceFrame } from './DeviceFrame';
import { HomeScreen } from './homeScreen/HomeScreen';
import { useAppProcess } from './useAppProcess';

const MIN_WIDE_WINDOW_WIDTH = 700;

interface PreviewProps {
  device: FakeDevice;
}

export function Preview({ device }: PreviewProps) {
  const appProcess = useAppProcess(device);
  const isFullPage = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH;
  return (
    <main className={isFullPage ? 'preview full-page' : 'preview'}>
      <DeviceFrame
        device={device}
        appProcess={appProcess}
        isFullPage={isFullPage}
      />
      {!isFullPage && (
        <HomeScreen device={device} onOpenLink={appProcess.openLink} />
      )}
      {!isFullPage && <Controls device={device} appProcess={appProcess} />}
    </main>
  );
}
