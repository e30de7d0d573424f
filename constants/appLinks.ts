/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'com.brindalo.app';

/** Links that open the installed app: invitations and personal links. */
export const APP_LINK_PATH_PREFIXES = ['/e/', '/p/'];
