export default {
  name: 'Organization Workflow Management',
  slug: 'organization-workflow-management',
  scheme: 'owm',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
