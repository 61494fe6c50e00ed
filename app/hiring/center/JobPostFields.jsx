import {
  calculateScheduledHours,
  isOvernightShift,
  JOB_SERVICE_TYPES,
  parsePay,
  parseShiftTime,
  PAY_UNITS,
} from '@naranhi/domain';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow, Card, FormField, SegmentedControl, SelectField, TextField } from '@/components';
import { buildServiceOption, WeekdayField } from '../../shared';
import { AreaField } from '../areaFields';
import { formatPay, formatShiftTime } from '../labels';

const EXAMPLE_PAY_BY_UNIT = { hourly: '13,000', monthly: '2,300,000' };

/** The hint shows how the typed time was read, so that 2 is not mistaken for 14. */
function TimeField({ example, isNextDay = false, ...props }) {
  const { t } = useTranslation();
  const time = parseShiftTime(props.value);
  const timeText = time && formatShiftTime(time);
  return (
    <TextField
      inputMode="numeric"
      placeholder={t('common.example', { value: example })}
      hint={isNextDay ? t('jobs.nextDayTime', { time: timeText }) : timeText}
      {...props}
    />
  );
}

export function SummaryFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField
        control={control}
        name="title"
        icon="create-outline"
        label={t('jobPosts.postTitle')}
        placeholder={t('jobPosts.postTitlePlaceholder')}
      />
      <FormField
        control={control}
        name="serviceType"
        as={SelectField}
        icon="heart-outline"
        label={t('jobs.serviceType')}
        options={JOB_SERVICE_TYPES.map(buildServiceOption)}
      />
      <FormField control={control} name="area" as={AreaField} label={t('jobs.area')} />
    </Card>
  );
}

export function PayFields({ control, clearErrors }) {
  const { t } = useTranslation();
  const [payText, payUnit] = useWatch({ control, name: ['pay', 'payUnit'] });
  const pay = parsePay(payText);

  // The range depends on the unit, so the error of the previous unit no longer applies.
  useEffect(() => clearErrors('pay'), [clearErrors, payUnit]);

  return (
    <Card>
      <FormField
        control={control}
        name="payUnit"
        as={SegmentedControl}
        label={t('jobPosts.payUnit')}
        options={PAY_UNITS.map((value) => ({ value, label: t(`jobPosts.payUnits.${value}`) }))}
      />
      <FormField
        control={control}
        name="pay"
        icon="wallet-outline"
        inputMode="numeric"
        label={t('jobPosts.pay')}
        placeholder={t('common.example', { value: EXAMPLE_PAY_BY_UNIT[payUnit] })}
        hint={pay !== null && formatPay({ pay, payUnit })}
      />
    </Card>
  );
}

export function ScheduleFields({ control, setValue }) {
  const { t } = useTranslation();
  const schedule = useWatch({ control });
  const startTime = parseShiftTime(schedule.startTime);
  const endTime = parseShiftTime(schedule.endTime);
  const isOvernight = Boolean(startTime && endTime) && isOvernightShift({ startTime, endTime });
  const scheduledHours = calculateScheduledHours(schedule);
  const previousHoursRef = useRef(scheduledHours);

  // A changed schedule refills the weekly hours. The saved value stays until then.
  useEffect(() => {
    if (scheduledHours === null || scheduledHours === previousHoursRef.current) return;
    previousHoursRef.current = scheduledHours;
    setValue('hoursPerWeek', String(scheduledHours), { shouldValidate: true });
  }, [scheduledHours, setValue]);

  return (
    <Card>
      <FormField control={control} name="weekdays" as={WeekdayField} label={t('jobs.weekdays')} />
      <ButtonRow>
        <FormField
          control={control}
          name="startTime"
          as={TimeField}
          example="0900"
          label={t('jobPosts.startTime')}
        />
        <FormField
          control={control}
          name="endTime"
          as={TimeField}
          example="1330"
          isNextDay={isOvernight}
          label={t('jobPosts.endTime')}
        />
      </ButtonRow>
      <FormField
        control={control}
        name="hoursPerWeek"
        icon="time-outline"
        inputMode="numeric"
        label={t('jobPosts.hoursPerWeek')}
        hint={t('jobPosts.hoursPerWeekHint')}
      />
    </Card>
  );
}
