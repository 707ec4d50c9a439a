/** What a cell of the board can do. The object keeps its identity, so that cells stay memoized. */
export interface CellActions {
  editItem(itemId: string): void;
  openItemMenu(itemId: string): void;
  moveItem(itemId: string, toIndex: number): void;
  addItemAt(index: number): void;
  insertGap(index: number): void;
  removeGap(gapId: string): void;
}
