import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SegmentedControl,
  type Segment,
} from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { useServices } from '../../hooks/useServices';
import { PAGE_BY_TAB, type Page, type Tab } from './addItemPage';

const TABS: Segment<Tab>[] = [
  { value: 'app', label: 'App', icon: 'apps' },
  { value: 'website', label: 'Website', icon: 'web' },
  { value: 'automation', label: 'Automation', icon: 'lightning-bolt-outline' },
  { value: 'liveTile', label: 'Live tile', icon: 'clock-outline' },
  { value: 'reuse', label: 'Reuse', icon: 'history' },
];

interface AddItemTabsProps {
  tab: Tab;
  onPageChange(page: Page): void;
}

export const AddItemTabs = memo(({ tab, onPageChange }: AddItemTabsProps) => {
  const isIos = useServices().deviceInfo.platform === 'ios';
  return (
    <View style={[sharedStyles.column, styles.tabs]}>
      <SegmentedControl
        label="Kind of item"
        segments={TABS.filter(({ value }) => isIos || value !== 'automation')}
        value={tab}
        onChange={nextTab => onPageChange(PAGE_BY_TAB[nextTab])}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: { paddingBottom: 12 },
});
