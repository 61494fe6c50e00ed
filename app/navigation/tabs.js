const SETTINGS_TAB = { name: 'SettingsTab', icon: 'settings' };

export const TABS_BY_ROLE = {
  family: [
    { name: 'HomeTab', icon: 'home' },
    { name: 'TestsTab', icon: 'clipboard' },
    { name: 'CentersTab', icon: 'location' },
    { name: 'NewsTab', icon: 'newspaper' },
    SETTINGS_TAB,
  ],
  center: [
    { name: 'RequestsTab', icon: 'mail' },
    { name: 'JobPostsTab', icon: 'briefcase' },
    { name: 'WorkersTab', icon: 'people' },
    { name: 'CenterProfileTab', icon: 'business' },
    SETTINGS_TAB,
  ],
  worker: [
    { name: 'JobsTab', icon: 'briefcase' },
    { name: 'OffersTab', icon: 'mail' },
    { name: 'ResumeTab', icon: 'document-text' },
    SETTINGS_TAB,
  ],
  operator: [
    { name: 'FaxesTab', icon: 'print' },
    { name: 'PartnersTab', icon: 'business' },
    { name: 'ContentTab', icon: 'newspaper' },
    { name: 'DataTab', icon: 'server' },
    SETTINGS_TAB,
  ],
};
