import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CityList } from '../../components/forms/CityList';
import { ItemPreview } from '../../components/tiles/ItemPreview';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import {
  SegmentedControl,
  type Segment,
} from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import {
  createClockDraft,
  createDateDraft,
} from '../../domain/items/itemDrafts';
import type { City } from '../../types/catalog';
import type { AddItemTabProps } from './addItemForm';
import { CountdownForm } from './CountdownForm';

type LiveTileKind = 'dateTile' | 'clockTile' | 'countdownTile';

const KINDS: Segment<LiveTileKind>[] = [
  { value: 'dateTile', label: 'Date and week' },
  { value: 'clockTile', label: 'World clock' },
  { value: 'countdownTile', label: 'Countdown' },
];

export function LiveTileTab(props: AddItemTabProps): ReactElement {
  const { adder } = props;
  const [kind, setKind] = useState<LiveTileKind>('dateTile');
  const [city, setCity] = useState<City | null>(null);

  function selectKind(nextKind: LiveTileKind): void {
    setKind(nextKind);
    adder.clearFeedback();
  }

  function renderDate(): ReactElement {
    const draft = createDateDraft(adder.preset);
    return (
      <ScrollColumn>
        <ItemPreview item={draft} cornerRadius={adder.cornerRadius} />
        <Button label="Add date tile" onPress={() => adder.addItem(draft)} />
        <AppText variant="note" color="onSurfaceVariant">
          Today’s date and its week number. Weeks start on Monday.
        </AppText>
      </ScrollColumn>
    );
  }

  function renderClock(chosenCity: City): ReactElement {
    const draft = createClockDraft(chosenCity, adder.preset);
    return (
      <ScrollColumn>
        <ItemPreview item={draft} cornerRadius={adder.cornerRadius} />
        <Button
          label="Add world clock"
          onPress={() => adder.addItem(draft) && setCity(null)}
        />
        <Button
          label="Choose another city"
          variant="dashed"
          onPress={() => setCity(null)}
        />
      </ScrollColumn>
    );
  }

  return (
    <View style={[sharedStyles.fill, sharedStyles.stack]}>
      <View style={sharedStyles.column}>
        <SegmentedControl
          label="Kind of live tile"
          segments={KINDS}
          value={kind}
          onChange={selectKind}
        />
      </View>
      {kind === 'dateTile' && renderDate()}
      {kind === 'clockTile' &&
        (city ? renderClock(city) : <CityList onSelect={setCity} />)}
      {kind === 'countdownTile' && <CountdownForm {...props} />}
    </View>
  );
}
