import { SELECTABLE_ROLES } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '@/components';

const ROLE_ICONS = {
  family: { icon: 'heart', tone: 'rose' },
  center: { icon: 'business', tone: 'blue' },
  worker: { icon: 'hand-left', tone: 'green' },
};

export function RoleChoiceList(props) {
  const { t } = useTranslation();
  const options = SELECTABLE_ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`auth.roleDescriptions.${role}`),
    ...ROLE_ICONS[role],
  }));
  return <ChoiceList accessibilityLabel={t('auth.roleQuestion')} options={options} {...props} />;
}
