import { parseFee, UNKNOWN_FEES } from '@naranhi/domain';
import { get } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormField, Heading, Text, TextField } from '@/components';
import { formatWon } from '@/locales/format';
import { getFeeKeyLabel } from './feeLabels';

/** The change from the previous year makes a missing or extra digit obvious. */
function describeChange(t, text, previousFee) {
  const previousText = t('feeTables.previousFee', { amount: formatWon(previousFee) });
  const fee = parseFee(text);
  if (!fee) return previousText;

  const percent = (fee / previousFee - 1) * 100;
  return `${previousText} (${percent >= 0 ? '+' : ''}${percent.toFixed(1)}%)`;
}

function FeeInput({ previousFee, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      placeholder={t('feeTables.unknownFee')}
      hint={previousFee && describeChange(t, fieldProps.value, previousFee)}
      trailing={<Text color="gray">{t('feeTables.currency')}</Text>}
      {...fieldProps}
    />
  );
}

/** A card of inputs for the amounts at `path` in a fee table, or one card per nested group. */
export function FeeFields({ control, path, previousFees }) {
  const { t } = useTranslation();
  const [section, groupKey] = path;
  const template = get(UNKNOWN_FEES, path.join('.'));
  const keys = Object.keys(template);
  const hasGroups = Object.values(template).some((entry) => entry !== null);

  if (hasGroups) {
    return keys.map((key) => (
      <FeeFields
        key={key}
        control={control}
        path={[...path, key]}
        previousFees={previousFees?.[key]}
      />
    ));
  }
  return (
    <Card>
      {groupKey && <Heading title={getFeeKeyLabel(t, section, groupKey)} />}
      {keys.map((key) => (
        <FormField
          key={key}
          control={control}
          name={[...path, key].join('.')}
          as={FeeInput}
          label={getFeeKeyLabel(t, section, key)}
          previousFee={previousFees?.[key]}
        />
      ))}
    </Card>
  );
}
