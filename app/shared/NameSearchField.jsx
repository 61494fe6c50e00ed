import { getTextError, MAX_CENTER_QUERY_LENGTH } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Returns the debounced `name`, which is empty while the text is too long, and the field's props. */
export function useNameSearch() {
  const [text, setText] = useState('');
  const errorCode = getTextError(text, { maxLength: MAX_CENTER_QUERY_LENGTH, isRequired: false });
  const name = useDebouncedValue(errorCode ? '' : text.trim());
  return {
    name,
    clearName: () => setText(''),
    fieldProps: { value: text, errorCode, onChange: setText },
  };
}

export function NameSearchField(props) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="gray"
      background="none"
      label={t('centers.clearName')}
      onPress={() => props.onChange('')}
    />
  );
  return (
    <TextField
      icon="search"
      returnKeyType="search"
      accessibilityLabel={t('centers.nameLabel')}
      placeholder={t('centers.nameLabel')}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}
