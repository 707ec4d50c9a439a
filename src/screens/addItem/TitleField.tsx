import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tile } from '../../components/tiles/Tile';
import { DotBoard } from '../../components/ui/DotBoard';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { TextField, type TextFieldProps } from '../../components/ui/TextField';
import { RADII } from '../../constants/theme';
import type { ItemDraft } from '../../domain/items/item';
import { normalizeTitle } from '../../domain/items/itemInput';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { createItem } from '../../domain/layouts/layoutRecord';
import { matchUniformStyle } from '../../domain/layouts/uniformStyle';
import { resolveTile } from '../../domain/widgets/tileContent';
import { getFailureReason } from '../../utils/result';

const BOARD_SIZE = { width: 88, height: 88 };
const ICON_SIDE = 52;

interface TitleFieldProps extends TextFieldProps {
  record: LayoutRecord;
  draft: ItemDraft;
  value: string;
}

/** The title's field, beside the tile that `draft` will be in `record`. It is small enough to stay above the keyboard. */
export function TitleField({
  record,
  draft,
  ...fieldProps
}: TitleFieldProps): ReactElement {
  return (
    <View style={sharedStyles.row}>
      <DotBoard size={BOARD_SIZE} style={[sharedStyles.center, styles.board]}>
        <View testID="item-preview" style={sharedStyles.center}>
          <Tile
            tile={resolveTile(matchUniformStyle(record, createItem(draft)))}
            side={ICON_SIDE}
            cornerRadius={(ICON_SIDE * record.layout.cornerRadius) / 100}
            labelWidth={BOARD_SIZE.width - 8}
          />
        </View>
      </DotBoard>
      <View style={sharedStyles.fill}>
        <TextField
          error={getFailureReason(normalizeTitle(fieldProps.value))}
          {...fieldProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderRadius: RADII.button, paddingTop: 4 },
});
