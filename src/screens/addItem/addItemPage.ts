import type { LaunchKind } from '../../domain/items/item';
import type { LayoutRecord } from '../../domain/layouts/layout';
import type { CatalogApp } from '../../types/catalog';
import type { AddItemForm } from './addItemForm';
import type { ItemInsertion } from './useItemInsertion';

export type Tab = 'app' | 'website' | 'automation' | 'liveTile' | 'reuse';

/** An app without a usable scheme. Its automation takes its title and, if known, its icon. */
export type SchemelessApp = Pick<CatalogApp, 'name' | 'title'> & {
  icon?: CatalogApp;
};

/** What the sheet shows. A page's `app` is discarded when the page changes. */
export type Page =
  | { type: 'apps' | 'scheme' | 'liveTile' | 'reuse' }
  | { type: 'target'; kind: LaunchKind; app?: SchemelessApp }
  | { type: 'appAutomation'; app: SchemelessApp; automationName: string };

export interface PageProps {
  record: LayoutRecord;
  insertion: ItemInsertion;
  form: AddItemForm;
  onFormChange(changes: Partial<AddItemForm>): void;
  onPageChange(page: Page): void;
}

export const PAGE_BY_TAB: Record<Tab, Page> = {
  app: { type: 'apps' },
  website: { type: 'target', kind: 'web' },
  automation: { type: 'target', kind: 'automation' },
  liveTile: { type: 'liveTile' },
  reuse: { type: 'reuse' },
};

const TAB_BY_KIND: Record<LaunchKind, Tab> = {
  app: 'app',
  web: 'website',
  automation: 'automation',
  call: 'app',
  message: 'app',
  email: 'app',
  directions: 'app',
};

export function getTab(page: Page): Tab {
  switch (page.type) {
    case 'apps':
    case 'scheme':
      return 'app';
    case 'target':
      return TAB_BY_KIND[page.kind];
    case 'appAutomation':
      return 'automation';
    case 'liveTile':
    case 'reuse':
      return page.type;
  }
}

function suggestAutomationName({ name }: SchemelessApp): string {
  return name && `Open ${name}`;
}

export function createAppAutomationPage(app: SchemelessApp): Page {
  return {
    type: 'appAutomation',
    app,
    automationName: suggestAutomationName(app),
  };
}

export function hasEditedAutomationName(page: Page): boolean {
  return (
    page.type === 'appAutomation' &&
    page.automationName !== suggestAutomationName(page.app)
  );
}
