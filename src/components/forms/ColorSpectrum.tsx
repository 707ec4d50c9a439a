import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  ICON_BORDER_COLOR,
  MIN_TOUCH_SIZE,
  RADII,
} from '../../constants/theme';
import {
  toHexColor,
  toHsvColor,
  type HsvColor,
} from '../../domain/icons/color';
import { useIsShortScreen } from '../../hooks/ui/useViewport';
import { useServices } from '../../hooks/useServices';
import type { Point } from '../../types/geometry';
import { sharedStyles } from '../ui/sharedStyles';
import { ColorTrack } from './ColorTrack';

const PANEL_HEIGHT = 150;
const SHORT_PANEL_HEIGHT = 96;
const HUE_BAR_HEIGHT = 20;
const HUE_COLORS = [
  '#FF0000',
  '#FFFF00',
  '#00FF00',
  '#00FFFF',
  '#0000FF',
  '#FF00FF',
  '#FF0000',
];
const LEFT_TO_RIGHT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };
const TOP_TO_BOTTOM = { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const CHANNELS = {
  hue: { label: 'Hue', unit: '°', max: 360, step: 10 },
  saturation: { label: 'Saturation', unit: '%', max: 100, step: 5 },
  brightness: { label: 'Brightness', unit: '%', max: 100, step: 5 },
};

/** Called with `isFinal` at the end of a drag, and for a screen reader's change. */
type PickChannels = (channels: Partial<HsvColor>, isFinal: boolean) => void;

interface AdjustableAreaProps {
  channel: keyof HsvColor;
  value: number;
  onPick: PickChannels;
}

/** Screen readers adjust one value at a time, so each channel is an element of its own. */
function AdjustableArea({
  channel,
  value,
  onPick,
}: AdjustableAreaProps): ReactElement {
  const { label, unit, max, step } = CHANNELS[channel];
  const roundedValue = Math.round(value);
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={`${roundedValue}${unit}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const nextValue =
          roundedValue + (actionName === 'increment' ? step : -step);
        onPick({ [channel]: Math.max(0, Math.min(max, nextValue)) }, true);
      }}
      style={sharedStyles.fill}
    />
  );
}

interface HueSliderProps {
  hue: number;
  onPick: PickChannels;
}

const HueSlider = memo(({ hue, onPick }: HueSliderProps) => {
  const { LinearGradient } = useServices();
  return (
    <ColorTrack
      testID="hue-slider"
      height={MIN_TOUCH_SIZE}
      position={{ x: hue / 360, y: 0.5 }}
      isHorizontal
      thumbColor={getHueColor(hue)}
      onMove={({ x }) => onPick({ hue: x * 360 }, false)}
      onComplete={({ x }) => onPick({ hue: x * 360 }, true)}
    >
      <View style={[styles.clip, styles.hueBar]}>
        <LinearGradient
          {...LEFT_TO_RIGHT}
          colors={HUE_COLORS}
          style={sharedStyles.fill}
        />
      </View>
      <AdjustableArea channel="hue" value={hue} onPick={onPick} />
    </ColorTrack>
  );
});

const PanelGradients = memo(({ hue }: { hue: number }) => {
  const { LinearGradient } = useServices();
  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <LinearGradient
        {...LEFT_TO_RIGHT}
        colors={['#FFFFFF', getHueColor(hue)]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        {...TOP_TO_BOTTOM}
        colors={['#00000000', '#000000']}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

interface ColorSpectrumProps {
  color: string;
  /** Called for each move of a drag, which ends with one `onChange`. */
  onPreview(color: string): void;
  onChange(color: string): void;
}

/** A saturation and brightness panel above a hue slider. */
export function ColorSpectrum({
  color,
  onPreview,
  onChange,
}: ColorSpectrumProps): ReactElement {
  const panelHeight = useIsShortScreen() ? SHORT_PANEL_HEIGHT : PANEL_HEIGHT;
  // A gray has no hue and black no saturation, so `color` alone cannot position the thumbs.
  const [pickedHsv, setPickedHsv] = useState(() => toHsvColor(color));
  const hsv = toHexColor(pickedHsv) === color ? pickedHsv : toHsvColor(color);

  const pickChannels = useLatestCallback<PickChannels>((channels, isFinal) => {
    const nextHsv = { ...hsv, ...channels };
    const reportColor = isFinal ? onChange : onPreview;
    setPickedHsv(nextHsv);
    reportColor(toHexColor(nextHsv));
  });

  return (
    <View style={styles.spectrum}>
      <ColorTrack
        testID="color-panel"
        height={panelHeight}
        position={{ x: hsv.saturation / 100, y: 1 - hsv.brightness / 100 }}
        thumbColor={color}
        onMove={position => pickChannels(getPanelChannels(position), false)}
        onComplete={position => pickChannels(getPanelChannels(position), true)}
      >
        <PanelGradients hue={hsv.hue} />
        <AdjustableArea
          channel="saturation"
          value={hsv.saturation}
          onPick={pickChannels}
        />
        <AdjustableArea
          channel="brightness"
          value={hsv.brightness}
          onPick={pickChannels}
        />
      </ColorTrack>
      <HueSlider hue={hsv.hue} onPick={pickChannels} />
    </View>
  );
}

function getHueColor(hue: number): string {
  return toHexColor({ hue, saturation: 100, brightness: 100 });
}

function getPanelChannels({ x, y }: Point): Partial<HsvColor> {
  return { saturation: x * 100, brightness: (1 - y) * 100 };
}

const styles = StyleSheet.create({
  spectrum: { gap: 6 },
  clip: {
    borderRadius: RADII.input,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: ICON_BORDER_COLOR,
    overflow: 'hidden',
  },
  hueBar: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - HUE_BAR_HEIGHT) / 2,
    width: '100%',
    height: HUE_BAR_HEIGHT,
  },
});
