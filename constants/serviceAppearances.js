/** The Ionicon and the tone of each service type. */
export const SERVICE_APPEARANCES = {
  homeVisitCare: { icon: 'home', tone: 'purple' },
  homeBathing: { icon: 'water', tone: 'blue' },
  homeNursing: { icon: 'medkit', tone: 'rose' },
  dayNightCare: { icon: 'sunny', tone: 'amber' },
  shortStay: { icon: 'bed', tone: 'teal' },
  assistiveEquipment: { icon: 'accessibility', tone: 'blue' },
  nursingHome: { icon: 'business', tone: 'green' },
  groupHome: { icon: 'people', tone: 'teal' },
};
