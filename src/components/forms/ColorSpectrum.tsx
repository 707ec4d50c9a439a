import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useServices } from '../../hooks/useServices';
import { useIsShortScreen } from '../../hooks/useViewport';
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
  const { LinearGradient } = useServices();
  const panelHeight = useIsShortScreen() ? SHORT_PANEL_HEIGHT : PANEL_HEIGHT;
  // A gray has no hue and black no saturation, so `color` alone cannot position the thumbs.
  const [pickedHsv, setPickedHsv] = useState(() => toHsvColor(color));
  const hsv = toHexColor(pickedHsv) === color ? pickedHsv : toHsvColor(color);
  const hueColor = toHexColor({ ...hsv, saturation: 100, brightness: 100 });

  function pickColor(
    channels: Partial<HsvColor>,
    reportColor: (color: string) => void,
  ): void {
    const nextHsv = { ...hsv, ...channels };
    setPickedHsv(nextHsv);
    reportColor(toHexColor(nextHsv));
  }

  /** Screen readers adjust one value at a time, so each channel is an element of its own. */
  function renderAdjustableArea(channel: keyof HsvColor): ReactElement {
    const { label, unit, max, step } = CHANNELS[channel];
    const value = Math.round(hsv[channel]);
    return (
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={`${value}${unit}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          const nextValue = value + (actionName === 'increment' ? step : -step);
          pickColor(
            { [channel]: Math.max(0, Math.min(max, nextValue)) },
            onChange,
          );
        }}
        style={sharedStyles.fill}
      />
    );
  }

  return (
    <View style={styles.spectrum}>
      <ColorTrack
        testID="color-panel"
        height={panelHeight}
        position={{ x: hsv.saturation / 100, y: 1 - hsv.brightness / 100 }}
        thumbColor={color}
        onMove={position => pickColor(getPanelChannels(position), onPreview)}
        onComplete={position => pickColor(getPanelChannels(position), onChange)}
      >
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <LinearGradient
            {...LEFT_TO_RIGHT}
            colors={['#FFFFFF', hueColor]}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            {...TOP_TO_BOTTOM}
            colors={['#00000000', '#000000']}
            style={StyleSheet.absoluteFill}
          />
        </View>
        {renderAdjustableArea('saturation')}
        {renderAdjustableArea('brightness')}
      </ColorTrack>
      <ColorTrack
        testID="hue-slider"
        height={MIN_TOUCH_SIZE}
        position={{ x: hsv.hue / 360, y: 0.5 }}
        isHorizontal
        thumbColor={hueColor}
        onMove={({ x }) => pickColor({ hue: x * 360 }, onPreview)}
        onComplete={({ x }) => pickColor({ hue: x * 360 }, onChange)}
      >
        <View style={[styles.clip, styles.hueBar]}>
          <LinearGradient
            {...LEFT_TO_RIGHT}
            colors={HUE_COLORS}
            style={sharedStyles.fill}
          />
        </View>
        {renderAdjustableArea('hue')}
      </ColorTrack>
    </View>
  );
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
