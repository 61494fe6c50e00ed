export const SERVICE_ICONS = {
  homeVisitCare: { icon: 'home', tone: 'purple' },
  homeBathing: { icon: 'water', tone: 'blue' },
  homeNursing: { icon: 'medkit', tone: 'rose' },
  dayNightCare: { icon: 'sunny', tone: 'amber' },
  shortStay: { icon: 'bed', tone: 'teal' },
  nursingHome: { icon: 'business', tone: 'green' },
  groupHome: { icon: 'people', tone: 'blue' },
};
