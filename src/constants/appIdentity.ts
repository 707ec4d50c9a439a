export const APP_VERSION = '1.1.0';
export const APP_GROUP_ID = 'group.app.pegboard.launcher';
