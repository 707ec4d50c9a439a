import type { ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { TextField, URL_INPUT_PROPS } from '../../components/ui/TextField';
import { createWebDraft } from '../../domain/items/itemDrafts';
import { normalizeTitle } from '../../domain/items/itemInput';
import {
  getDisplayHost,
  normalizeWebUrl,
} from '../../domain/items/targets/webUrl';
import { useFormValidation } from '../../hooks/useFormValidation';
import { getFailureReason } from '../../utils/result';
import type { AddItemTabProps } from './addItemForm';

export function WebsiteTab({
  adder,
  form,
  onFormChange,
}: AddItemTabProps): ReactElement {
  const validation = useFormValidation();
  const url = normalizeWebUrl(form.webUrl);
  const title = normalizeTitle(form.webTitle);

  function addWebsite(): void {
    if (!url.ok || !title.ok) {
      adder.clearFeedback();
      validation.showErrors();
    } else if (
      adder.addItem(createWebDraft(title.value, url.value, adder.preset))
    ) {
      validation.hideErrors();
      onFormChange({ webUrl: '', webTitle: '' });
    }
  }

  return (
    <ScrollColumn>
      <TextField
        {...URL_INPUT_PROPS}
        label="Web address"
        placeholder="example.org"
        value={form.webUrl}
        error={validation.getError(url)}
        onChangeText={webUrl => onFormChange({ webUrl })}
        onSubmitEditing={addWebsite}
      />
      <TextField
        label="Title (optional)"
        placeholder={
          url.ok ? getDisplayHost(url.value) : 'The label under the icon'
        }
        value={form.webTitle}
        error={getFailureReason(title)}
        onChangeText={webTitle => onFormChange({ webTitle })}
        onSubmitEditing={addWebsite}
      />
      <Button label="Add website" onPress={addWebsite} />
      <AppText variant="note" color="onSurfaceVariant">
        The page opens in its own app if you have one, and otherwise in your
        browser.
      </AppText>
    </ScrollColumn>
  );
}
