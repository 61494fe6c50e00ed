import { JOB_SERVICE_TYPES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { buildServiceOption, ChoiceChip } from '../shared';

export function ServiceChip(props) {
  const { t } = useTranslation();
  return (
    <ChoiceChip
      label={t('jobs.serviceType')}
      nullLabel={t('common.all')}
      options={JOB_SERVICE_TYPES.map(buildServiceOption)}
      {...props}
    />
  );
}
