import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemDraft } from '../../domain/items/item';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useIsShortScreen } from '../../hooks/ui/useViewport';
import { DotBoard } from '../ui/DotBoard';
import { sharedStyles } from '../ui/sharedStyles';
import { Tile } from './Tile';

interface ItemPreviewProps {
  item: ItemDraft;
  /** A percentage of the icon's side. */
  cornerRadius: number;
}

/** One large tile on the dotted board. */
export function ItemPreview({
  item,
  cornerRadius,
}: ItemPreviewProps): ReactElement {
  const side = useIsShortScreen() ? 60 : 84;
  return (
    <DotBoard style={[sharedStyles.center, styles.board]}>
      <View testID="item-preview" style={sharedStyles.center}>
        <Tile
          tile={resolveTile(item)}
          side={side}
          cornerRadius={(side * cornerRadius) / 100}
          labelWidth={side + 40}
          labelScale={1.15}
        />
      </View>
    </DotBoard>
  );
}

const styles = StyleSheet.create({
  board: { paddingTop: 20, paddingBottom: 14 },
});
