import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { getLayoutPreset } from '../../domain/icons/presets';
import type { ItemDraft, LiveKind } from '../../domain/items/item';
import {
  createClockDraft,
  createDateDraft,
} from '../../domain/items/itemDrafts';
import { LIVE_KINDS, RULES_BY_KIND } from '../../domain/items/itemKinds';
import { createItem } from '../../domain/layouts/layoutRecord';
import { matchUniformStyle } from '../../domain/layouts/uniformStyle';
import type { City } from '../../types/catalog';
import type { PageProps } from './addItemPage';
import { CountdownForm } from './CountdownForm';

const KINDS: Segment<LiveKind>[] = LIVE_KINDS.map(kind => ({
  value: kind,
  label: RULES_BY_KIND[kind].name,
}));

export function LiveTileTab(props: PageProps): ReactElement {
  const { record, insertion, form, onFormChange } = props;
  const preset = getLayoutPreset(record.layout);

  function renderPreview(draft: ItemDraft): ReactElement {
    return (
      <ItemPreview
        item={matchUniformStyle(record, createItem(draft))}
        cornerRadius={record.layout.cornerRadius}
      />
    );
  }

  function renderDate(): ReactElement {
    const draft = createDateDraft(preset);
    return (
      <ScrollColumn>
        {renderPreview(draft)}
        <Button
          label="Add date tile"
          onPress={() => insertion.submitItem(draft)}
        />
        <AppText variant="note" color="onSurfaceVariant">
          Today’s date and its week number. Weeks start on Monday.
        </AppText>
      </ScrollColumn>
    );
  }

  function renderClock(city: City): ReactElement {
    const draft = createClockDraft(city, preset);
    const clearCity = (): void => onFormChange({ city: null });
    return (
      <ScrollColumn>
        {renderPreview(draft)}
        <View style={sharedStyles.row}>
          <Button
            label="Change city"
            variant="dashed"
            onPress={clearCity}
            style={styles.changeCity}
          />
          <Button
            label="Add world clock"
            onPress={() => insertion.submitItem(draft) && clearCity()}
            style={styles.submit}
          />
        </View>
      </ScrollColumn>
    );
  }

  function renderForm(): ReactElement {
    switch (form.liveTileKind) {
      case 'dateTile':
        return renderDate();
      case 'clockTile':
        return form.city ? (
          renderClock(form.city)
        ) : (
          <CityList onSelect={city => onFormChange({ city })} />
        );
      case 'countdownTile':
        return <CountdownForm {...props} />;
    }
  }

  return (
    <View style={[sharedStyles.fill, sharedStyles.stack]}>
      <View style={sharedStyles.column}>
        <SegmentedControl
          label="Kind of live tile"
          segments={KINDS}
          value={form.liveTileKind}
          onChange={liveTileKind => onFormChange({ liveTileKind })}
        />
      </View>
      {renderForm()}
    </View>
  );
}

const styles = StyleSheet.create({
  changeCity: { paddingHorizontal: 12 },
  submit: { flex: 1, paddingHorizontal: 8 },
});
