import { getTextError, MAX_CENTER_QUERY_LENGTH } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Returns the debounced `name`, which is empty while the text is too long, and the field's props. */
export function useNameSearch() {
  const [text, setText] = useState('');
  const errorCode = getTextError(text, { maxLength: MAX_CENTER_QUERY_LENGTH, isRequired: false });
  const name = useDebouncedValue(errorCode ? '' : text.trim());
  return { name, fieldProps: { value: text, errorCode, onChange: setText } };
}

export function NameSearchField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="search"
      returnKeyType="search"
      accessibilityLabel={t('claims.centerName')}
      placeholder={t('claims.searchPlaceholder')}
      {...props}
    />
  );
}
