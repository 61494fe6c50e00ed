import { GRADES, RELATIONS, SEXES } from '@naranhi/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AddressField,
  Card,
  DateField,
  FormField,
  SegmentedControl,
  SelectField,
} from '@/components';
import { GradeExpiryField } from './GradeExpiryField';

export function CardFields({ control }) {
  const { t } = useTranslation();
  const grade = useWatch({ control, name: 'grade' });
  const buildOptions = (values, section) =>
    values.map((value) => ({ value, label: t(`${section}.${value}`) }));

  return (
    <>
      <Card>
        <FormField
          control={control}
          name="name"
          icon="person-outline"
          autoComplete="name"
          label={t('cards.name')}
        />
        <FormField
          control={control}
          name="birthDate"
          as={DateField}
          label={t('cards.birthDate')}
          placeholder={t('common.example', { value: '19440312' })}
        />
        <FormField
          control={control}
          name="sex"
          as={SegmentedControl}
          label={t('cards.sex')}
          options={buildOptions(SEXES, 'sexes')}
        />
        <FormField
          control={control}
          name="relation"
          as={SelectField}
          icon="people-outline"
          label={t('cards.relation')}
          options={buildOptions(RELATIONS, 'relations')}
        />
        <FormField
          control={control}
          name="address"
          as={AddressField}
          label={t('cards.address')}
          hint={t('cards.addressHint')}
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="grade"
          as={SelectField}
          icon="ribbon-outline"
          label={t('cards.grade')}
          hint={t('cards.gradeHint')}
          options={buildOptions(GRADES, 'grades')}
        />
        {grade !== 'none' && <GradeExpiryField control={control} />}
      </Card>
    </>
  );
}
