/** The version shown in About and written to backups. It equals `version` in package.json. */
export const APP_VERSION = '1.0.0';
