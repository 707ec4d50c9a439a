import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchCities } from '../../domain/search/citySearch';
import {
  formatClockTime,
  formatOffsetFromLocalTime,
} from '../../domain/widgets/liveTiles';
import { useServices } from '../../hooks/useServices';
import { useTime } from '../../hooks/useTime';
import type { City } from '../../types/catalog';
import { AppText } from '../ui/AppText';
import { EmptyMessage } from '../ui/EmptyMessage';
import { ListRow } from '../ui/rows/ListRow';
import { SearchList } from '../ui/rows/SearchList';
import { sharedStyles } from '../ui/sharedStyles';

interface CityTimeProps {
  timeZone: string;
}

function CityTime({ timeZone }: CityTimeProps): ReactElement | null {
  const time = useTime();
  const offset = useServices().clock.getZoneUtcOffsetMinutes(
    timeZone,
    time.timestamp,
  );
  if (offset === null) {
    return null;
  }
  return (
    <View style={styles.time}>
      <AppText variant="button" style={sharedStyles.tabularDigits}>
        {formatClockTime(time, offset)}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant">
        {formatOffsetFromLocalTime(offset - time.localUtcOffsetMinutes)}
      </AppText>
    </View>
  );
}

interface CityListProps {
  onSelect(city: City): void;
}

export function CityList({ onSelect }: CityListProps): ReactElement {
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(query), [query]);
  return (
    <SearchList
      label="Search cities"
      search={searchCities}
      query={query}
      onQueryChange={setQuery}
      data={cities}
      ListEmptyComponent={
        <EmptyMessage
          icon="earth"
          title="No city found"
          message="Try the country, or a large city in the same time zone."
        />
      }
      renderItem={({ item: city }) => (
        <ListRow
          title={city.name}
          subtitle={city.country}
          trailing={<CityTime timeZone={city.timeZone} />}
          onPress={() => onSelect(city)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
});
